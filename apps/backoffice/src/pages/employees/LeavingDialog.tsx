import {
  dayCount,
  droppedWords,
  requestWords,
  useRead,
  useSchemaForm,
  useWrite,
} from '@attendance/client';
import {
  DateText,
  LeavingFields,
  leavingCalls,
  terminalCalls,
  type Employee,
  type LeavingBriefing,
} from '@attendance/contract';
import { List, Stack, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import {
  CheckField,
  DateField,
  EmployeeField,
  ErrorNote,
  Facts,
  FormDialog,
  Note,
  showDone,
  useFormat,
} from '../../kit';

const NAMES_SHOWN = 8;

type Form = UseFormReturn<
  z.input<typeof LeavingFields>,
  unknown,
  LeavingFields
>;

export function LeavingDialog({
  employee,
  onClose,
}: {
  employee: Employee;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const params = { id: employee.id };
  const name = employee.fullName;
  const form = useSchemaForm(LeavingFields, {
    lastDate: employee.leaveDate ?? format.today,
    successorId: employee.managerId,
    cancelPending: false,
    removePins: true,
    revokeKeys: true,
  });
  const lastDate = useWatch({ control: form.control, name: 'lastDate' });
  const briefing = useRead(
    leavingCalls.briefing,
    { params, query: { lastDate } },
    {
      enabled: DateText.safeParse(lastDate).success,
      keepLast: true,
      staleTime: 0,
    },
  );
  const record = useWrite(leavingCalls.record, {
    onSuccess: () =>
      showDone(t('office.leaving.done', { name, date: format.date(lastDate) })),
  });
  return (
    <FormDialog
      title={`${t('office.leaving.title')}: ${name}`}
      action={t('office.leaving.title')}
      size="lg"
      danger
      form={form}
      onSubmit={body => record.mutateAsync({ params, body })}
      onClose={onClose}
    >
      <DateField
        form={form}
        name="lastDate"
        label={t('people.field.leaveDate')}
        description={t('office.leaving.lastDateHint')}
        data-autofocus
      />
      {!form.formState.errors.root && <ErrorNote error={briefing.error} />}
      {briefing.data && (
        <LooseEnds employee={employee} briefing={briefing.data} form={form} />
      )}
    </FormDialog>
  );
}

function LooseEnds({
  employee,
  briefing,
  form,
}: {
  employee: Employee;
  briefing: LeavingBriefing;
  form: Form;
}): ReactNode {
  const { t } = useTranslation();
  const { reports, requests, apiKeys, leaveLeft } = briefing;
  const pins =
    useRead(terminalCalls.pins, {
      query: { employeeId: employee.id, show: 'all' },
    }).data?.items ?? [];
  const figures = droppedWords(briefing.dropped);
  return (
    <>
      {figures && (
        <Note tone="warn">
          {t('people.effect.drops', { name: employee.fullName, figures })}
        </Note>
      )}
      <Facts
        columns={1}
        facts={[[t('office.leaving.leaveLeft'), dayCount(leaveLeft)]]}
      />
      {reports.length > 0 && (
        <EmployeeField
          form={form}
          name="successorId"
          label={t('office.leaving.successor', { count: reports.length })}
          description={
            reports.slice(0, NAMES_SHOWN).join(', ') +
            (reports.length > NAMES_SHOWN ? ', …' : '')
          }
          placeholder={t('office.leaving.nobody')}
          managersOnly
          clearable
        />
      )}
      <Listed
        title={t('office.leaving.requests')}
        lines={requests
          .map(requestWords)
          .map(
            ({ title, period, status }) =>
              `${title} · ${period} · ${status.label}`,
          )}
      >
        <Text size="sm" c="dimmed">
          {t('office.leaving.requestsHint')}
        </Text>
        {requests.some(({ status }) => status === 'pending') && (
          <CheckField
            form={form}
            name="cancelPending"
            label={t('office.leaving.cancelPending')}
          />
        )}
      </Listed>
      <Listed
        title={t('office.leaving.pins')}
        lines={pins.map(({ terminalName, pin, removable }) =>
          [
            terminalName,
            pin,
            ...(removable ? [] : [t('office.leaving.byHand')]),
          ].join(' · '),
        )}
      >
        {pins.some(({ removable }) => removable) && (
          <CheckField
            form={form}
            name="removePins"
            label={t('office.leaving.removePins')}
          />
        )}
      </Listed>
      <Listed
        title={t('office.leaving.keys')}
        lines={apiKeys.map(key => key.name)}
      >
        <CheckField
          form={form}
          name="revokeKeys"
          label={t('office.leaving.revokeKeys')}
          description={t('office.leaving.revokeKeysHint')}
        />
      </Listed>
    </>
  );
}

/** Nothing, where there is nothing to settle. */
function Listed({
  title,
  lines,
  children,
}: {
  title: string;
  lines: string[];
  children: ReactNode;
}): ReactNode {
  if (lines.length === 0) return null;
  return (
    <Stack gap={6} role="group" aria-label={title}>
      <Text size="sm" fw={500}>
        {title}
      </Text>
      <List size="sm">
        {lines.map((line, index) => (
          <List.Item key={index}>{line}</List.Item>
        ))}
      </List>
      {children}
    </Stack>
  );
}
