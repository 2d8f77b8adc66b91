import { useShiftEditor } from '@attendance/client';
import type { Shift } from '@attendance/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  DateField,
  NumberField,
  TextField,
  TimeField,
  toast,
} from '../../../components';
import { useCalendar } from '../../../hooks/useCalendar';
import { EditorSheet } from './EditorSheet';

export function ShiftSheet({
  shift,
  onClose,
}: {
  shift?: Shift;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation();
  const editor = useShiftEditor(shift, useCalendar().today, () =>
    toast(t('common.saved')),
  );
  const { control } = editor.form;
  return (
    <EditorSheet
      title={t(shift ? 'roster.editShift' : 'roster.newShift')}
      editor={editor}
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
    </EditorSheet>
  );
}
