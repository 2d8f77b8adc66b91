import { useSchemaForm, useWrite } from '@attendance/client';
import {
  PersonalFields,
  peopleCalls,
  type Employee,
} from '@attendance/contract';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { IconButton, Page, confirmDiscard, toast } from '../../components';
import { SaveButton } from '../../components/buttons/SaveButton';
import {
  PersonalInputs,
  personalValuesOf,
} from '../../components/inputs/PersonalInputs';
import { useChanges } from '../../hooks/useChanges';

interface Props {
  employee: Employee;
  onDone(): void;
}

export function PersonalForm({ employee, onDone }: Props): ReactElement {
  const { t } = useTranslation();
  const form = useSchemaForm(PersonalFields, personalValuesOf(employee));
  const { isDirty } = form.formState;
  const changesIn = useChanges(form);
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
    <Page
      title={t('people.profile.editPersonal')}
      actions={
        <IconButton icon={X} label={t('common.cancel')} onPress={cancel} />
      }
      footer={
        <SaveButton
          form={form}
          onSave={values => update.mutateAsync({ body: changesIn(values) })}
        />
      }
    >
      <FormProvider {...form}>
        <PersonalInputs />
      </FormProvider>
    </Page>
  );
}
