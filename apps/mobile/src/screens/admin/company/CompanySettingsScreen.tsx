import {
  settingsQuestion,
  useRead,
  useSchemaForm,
  useWrite,
} from '@attendance/client';
import {
  CompanySettings,
  companyCalls,
  type Company,
} from '@attendance/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  DateField,
  NumberField,
  Page,
  QueryState,
  SelectField,
  TextField,
  toast,
} from '../../../components';
import { SaveButton } from '../../../components/buttons/SaveButton';
import { WorkWeekField } from '../../../components/inputs/WorkWeekField';
import { useCalendar } from '../../../hooks/useCalendar';
import { useChanges } from '../../../hooks/useChanges';
import { useUnsavedGuard } from '../../../hooks/useUnsavedGuard';

const LEVELS = ['one', 'two', 'three'] as const;

export function CompanySettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const company = useRead(companyCalls.read);
  if (company.data && company.error?.status !== 403)
    return <SettingsForm company={company.data} />;
  return (
    <Page title={t('people.settings.title')}>
      <QueryState query={company}>{() => null}</QueryState>
    </Page>
  );
}

function SettingsForm({ company }: { company: Company }): ReactElement {
  const { t } = useTranslation();
  const form = useSchemaForm(CompanySettings, company);
  const { control } = form;
  const { today } = useCalendar();
  const changesIn = useChanges(form);
  const leave = useUnsavedGuard(form.formState.isDirty);
  const update = useWrite(companyCalls.update, {
    onSuccess() {
      toast(t('common.saved'));
      leave();
    },
  });
  return (
    <Page
      title={t('people.settings.title')}
      footer={
        <SaveButton
          form={form}
          question={values =>
            settingsQuestion(company, changesIn(values), today)
          }
          onSave={values => update.mutateAsync({ body: changesIn(values) })}
        />
      }
    >
      <TextField
        control={control}
        name="name"
        label={t('people.settings.name')}
      />
      <SelectField
        control={control}
        name="approvalLevels"
        label={t('people.settings.approvalLevels')}
        options={LEVELS.map((levels, index) => ({
          value: index + 1,
          label: t(`people.settings.levels.${levels}`),
        }))}
      />
      <WorkWeekField
        control={control}
        name="workWeek"
        label={t('people.field.workWeek')}
      />
      <DateField
        control={control}
        name="startsOn"
        label={t('people.settings.startsOn')}
      />
      <NumberField
        control={control}
        name="cutoffDay"
        label={t('people.settings.cutoffDay')}
        hint={t('people.settings.cutoffHint')}
      />
      <NumberField
        control={control}
        name="selfieRetentionDays"
        label={t('people.settings.selfieRetentionDays')}
      />
    </Page>
  );
}
