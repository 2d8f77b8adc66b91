import { useShiftEditor } from '@attendance/client';
import type { Shift } from '@attendance/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  DateField,
  NumberField,
  TextField,
  TimeField,
} from '../../../components';
import { FormSheet } from '../../../components/modals/FormSheet';
import { useCalendar } from '../../../hooks/useCalendar';

export function ShiftSheet({
  shift,
  onClose,
}: {
  shift?: Shift;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation();
  const { form, save } = useShiftEditor(shift, useCalendar().today);
  const { control } = form;
  return (
    <FormSheet
      title={t(shift ? 'roster.editShift' : 'roster.newShift')}
      form={form}
      onSubmit={save}
      onClose={onClose}
    >
      <TextField control={control} name="name" label={t('common.name')} />
      <TimeField control={control} name="start" label={t('roster.start')} />
      <TimeField
        control={control}
        name="end"
        label={t('roster.end')}
        hint={t('roster.endHint')}
      />
      <NumberField
        control={control}
        name="graceMin"
        label={t('roster.grace')}
      />
      {shift && (
        <DateField
          control={control}
          name="from"
          label={t('roster.appliesFrom')}
          hint={t('roster.appliesFromHint')}
        />
      )}
    </FormSheet>
  );
}
