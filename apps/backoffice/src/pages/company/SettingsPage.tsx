import {
  settingsQuestion,
  useRead,
  useSchemaForm,
  useWrite,
} from '@attendance/client';
import {
  CompanySettings,
  DateText,
  companyCalls,
  type Company,
} from '@attendance/contract';
import { Button, Radio, SimpleGrid, Stack } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Actions,
  DateField,
  Form,
  NumberField,
  Page,
  QueryState,
  Section,
  TextField,
  WeekdaysField,
  changedValues,
  showDone,
  useBinding,
  useFormat,
} from '../../kit';
import { PlannedChange } from '../roster/PlannedChange';
import { BackupsSection } from './BackupsSection';
import { LeavePolicySection } from './LeavePolicySection';

const Settings = CompanySettings.extend({ from: DateText });
const LEVELS = ['one', 'two', 'three'] as const;

function SettingsForm({ company }: { company: Company }): ReactNode {
  const { t } = useTranslation();
  const { today, weekday } = useFormat();
  const cancelWeek = useWrite(companyCalls.cancelWorkWeek);
  const form = useSchemaForm(Settings, { ...company, from: today });
  const levels = useBinding(form, 'approvalLevels', 0);
  const { isSubmitting, dirtyFields } = form.formState;
  const update = useWrite(companyCalls.update, {
    onSuccess: saved => {
      form.reset({ ...saved, from: today });
      showDone();
    },
  });
  return (
    <Form
      form={form}
      question={values =>
        settingsQuestion(company, changedValues(form, values), today)
      }
      onSubmit={values =>
        update.mutateAsync({ body: changedValues(form, values) })
      }
      footer={
        <Actions>
          <Button type="submit" loading={isSubmitting}>
            {t('common.save')}
          </Button>
        </Actions>
      }
    >
      <Section title={t('people.field.company')}>
        <TextField form={form} name="name" label={t('people.settings.name')} />
        <Radio.Group
          label={t('people.settings.approvalLevels')}
          value={String(levels.value)}
          onChange={value => levels.onChange(Number(value))}
        >
          <Stack gap="xs" mt="xs">
            {LEVELS.map((level, index) => (
              <Radio
                key={level}
                value={String(index + 1)}
                label={t(`people.settings.levels.${level}`)}
              />
            ))}
          </Stack>
        </Radio.Group>
      </Section>
      <Section title={t('office.menu.schedule')}>
        <WeekdaysField
          form={form}
          name="workWeek"
          label={t('people.field.workWeek')}
        />
        {dirtyFields.workWeek && (
          <DateField
            form={form}
            name="from"
            label={t('office.settings.weekFrom')}
            description={t('office.employees.fromHint')}
          />
        )}
        {company.plannedWorkWeeks.map(({ from, days }) => (
          <PlannedChange
            key={from}
            from={from}
            what={days.map(weekday).join(', ')}
            onCancel={() => cancelWeek.mutateAsync({ params: { date: from } })}
          />
        ))}
        <SimpleGrid cols={{ base: 1, xs: 2 }}>
          <DateField
            form={form}
            name="startsOn"
            label={t('people.settings.startsOn')}
            description={t('office.settings.startsOnHint')}
          />
          <NumberField
            form={form}
            name="cutoffDay"
            label={t('people.settings.cutoffDay')}
            description={t('people.settings.cutoffHint')}
            allowDecimal={false}
          />
        </SimpleGrid>
      </Section>
      <LeavePolicySection form={form} />
      <Section title={t('office.settings.selfies')}>
        <SimpleGrid cols={{ base: 1, xs: 2 }}>
          <NumberField
            form={form}
            name="selfieRetentionDays"
            label={t('people.settings.selfieRetentionDays')}
            allowDecimal={false}
          />
          <NumberField
            form={form}
            name="faceMatchDistance"
            label={t('office.audit.field.faceMatchDistance')}
            description={t('office.settings.faceMatchHint')}
            decimalScale={2}
          />
        </SimpleGrid>
      </Section>
    </Form>
  );
}

export default function SettingsPage(): ReactNode {
  const { t } = useTranslation();
  const company = useRead(companyCalls.read);
  return (
    <Page title={t('people.settings.title')}>
      <Stack maw={820}>
        <QueryState query={company}>
          {data => <SettingsForm company={data} />}
        </QueryState>
        <BackupsSection />
      </Stack>
    </Page>
  );
}
