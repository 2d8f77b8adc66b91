import { useSchemaForm, useWrite } from '@attendance/client';
import {
  PersonalFields,
  peopleCalls,
  type Employee,
} from '@attendance/contract';
import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, Section, confirmDiscard, toast } from '../../components';
import { SaveButton } from '../../components/buttons/SaveButton';
import {
  PersonalInputs,
  personalValuesOf,
} from '../../components/inputs/PersonalInputs';

interface Props {
  employee: Employee;
  onDone(): void;
}

export function PersonalForm({ employee, onDone }: Props): ReactElement {
  const { t } = useTranslation();
  const form = useSchemaForm(PersonalFields, personalValuesOf(employee));
  const { isDirty } = form.formState;
  const update = useWrite(peopleCalls.updateProfile, {
    onSuccess() {
      toast(t('common.saved'));
      onDone();
    },
  });

  async function cancel(): Promise<void> {
    if (!isDirty || (await confirmDiscard())) onDone();
  }

  return (
    <Section title={t('people.profile.editPersonal')}>
      <FormProvider {...form}>
        <PersonalInputs />
      </FormProvider>
      <SaveButton form={form} onSave={body => update.mutateAsync({ body })} />
      <Button variant="link" label={t('common.cancel')} onPress={cancel} />
    </Section>
  );
}
