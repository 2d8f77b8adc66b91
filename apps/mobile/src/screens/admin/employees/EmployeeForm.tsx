import {
  useNewId,
  changeQuestion,
  useSchemaForm,
  useWrite,
} from '@attendance/client';
import {
  DEFAULT_LEAVE_DAYS,
  NewEmployeeFields,
  Role,
  peopleCalls,
  type Employee,
} from '@attendance/contract';
import { dateAt } from '@attendance/rules';
import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  ChoiceField,
  Page,
  Section,
  TextField,
  toast,
} from '../../../components';
import { SaveButton } from '../../../components/buttons/SaveButton';
import {
  PersonalInputs,
  personalValuesOf,
} from '../../../components/inputs/PersonalInputs';
import { useChanges } from '../../../hooks/useChanges';
import { useMe } from '../../../hooks/useMe';
import { useUnsavedGuard } from '../../../hooks/useUnsavedGuard';
import { AccountRows } from './AccountRows';
import { ActivationDialog } from './ActivationDialog';
import { JobInputs } from './JobInputs';

export function EmployeeForm({
  employee,
}: {
  employee?: Employee;
}): ReactElement {
  const { t } = useTranslation();
  const me = useMe();
  const form = useSchemaForm(NewEmployeeFields, {
    id: useNewId(),
    fullName: '',
    email: '',
    role: 'employee',
    joinDate: dateAt(Date.now(), me.timeZone),
    annualLeaveDays: DEFAULT_LEAVE_DAYS,
    ...personalValuesOf(),
    ...employee,
    branchId: (employee ?? me).branchId ?? '',
  });
  const { control } = form;
  const changesIn = useChanges(form);
  const leave = useUnsavedGuard(form.formState.isDirty);
  const create = useWrite(peopleCalls.create);
  const update = useWrite(peopleCalls.update, {
    onSuccess() {
      toast(t('common.saved'));
      leave();
    },
  });

  const save = (values: NewEmployeeFields): Promise<unknown> =>
    employee
      ? update.mutateAsync({
          params: { id: employee.id },
          body: changesIn(values),
        })
      : create.mutateAsync({ body: values });

  return (
    <Page
      title={t(employee ? 'people.employees.edit' : 'people.employees.add')}
      footer={
        <SaveButton
          form={form}
          question={
            employee &&
            ((values: NewEmployeeFields) =>
              changeQuestion(employee, changesIn(values)))
          }
          onSave={save}
        />
      }
    >
      <FormProvider {...form}>
        <TextField
          control={control}
          name="fullName"
          label={t('people.field.fullName')}
          autoCapitalize="words"
        />
        <TextField
          control={control}
          name="email"
          label={t('people.field.email')}
          hint={employee ? undefined : t('people.employees.emailHint')}
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
        />
        <ChoiceField
          control={control}
          name="role"
          label={t('people.field.role')}
          options={Role.options.map(value => ({
            value,
            label: t(`common.role.${value}`),
          }))}
        />
        {employee && <AccountRows employee={employee} />}
        <Section title={t('people.profile.job')}>
          <JobInputs employee={employee} />
        </Section>
        <Section title={t('people.profile.personal')}>
          <PersonalInputs />
        </Section>
      </FormProvider>
      {create.data && (
        <ActivationDialog
          employee={create.data}
          activation={create.data}
          onClose={() => leave()}
        />
      )}
    </Page>
  );
}
