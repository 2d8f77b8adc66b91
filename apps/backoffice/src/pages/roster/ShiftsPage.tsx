import { shiftHours, usePages, useShiftEditor } from '@attendance/client';
import { rosterCalls, type Shift } from '@attendance/contract';
import { Button, Group } from '@mantine/core';
import { Clock } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  DateField,
  FormDialog,
  NumberField,
  Page,
  PagedTable,
  TextField,
  showDone,
  useFormat,
} from '../../kit';

export default function ShiftsPage(): ReactNode {
  const { t } = useTranslation();
  const [editing, edit] = useState<{ shift?: Shift }>();
  const shifts = usePages(rosterCalls.shifts);
  return (
    <Page
      title={t('roster.shifts')}
      actions={<Button onClick={() => edit({})}>{t('roster.newShift')}</Button>}
    >
      <PagedTable
        label={t('roster.shifts')}
        query={shifts}
        rowKey={shift => shift.id}
        onOpen={shift => edit({ shift })}
        empty={{
          icon: Clock,
          title: t('roster.noShifts'),
          hint: t('roster.noShiftsHint'),
        }}
        columns={[
          { header: t('common.name'), cell: shift => shift.name },
          { header: t('roster.hours'), cell: shiftHours },
          {
            header: t('roster.grace'),
            align: 'right',
            cell: shift => shift.graceMin,
          },
        ]}
      />
      {editing && <ShiftDialog {...editing} onClose={() => edit(undefined)} />}
    </Page>
  );
}

function ShiftDialog({
  shift,
  onClose,
}: {
  shift?: Shift;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation();
  const { form, save } = useShiftEditor(shift, useFormat().today, () =>
    showDone(),
  );
  return (
    <FormDialog
      title={t(shift ? 'roster.editShift' : 'roster.newShift')}
      form={form}
      onSubmit={save}
      onClose={onClose}
    >
      <TextField
        form={form}
        name="name"
        label={t('common.name')}
        data-autofocus
      />
      <Group grow align="flex-start">
        <TextField
          form={form}
          name="start"
          type="time"
          label={t('roster.start')}
        />
        <TextField
          form={form}
          name="end"
          type="time"
          label={t('roster.end')}
          description={t('roster.endHint')}
          inputWrapperOrder={['label', 'input', 'description', 'error']}
        />
      </Group>
      <NumberField form={form} name="graceMin" label={t('roster.grace')} />
      {shift && (
        <DateField
          form={form}
          name="from"
          label={t('roster.appliesFrom')}
          description={t('roster.appliesFromHint')}
        />
      )}
    </FormDialog>
  );
}
