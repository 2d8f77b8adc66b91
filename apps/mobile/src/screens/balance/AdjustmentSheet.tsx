import { useNewId, useSchemaForm, useWrite } from '@attendance/client';
import { AdjustmentFields, balanceCalls } from '@attendance/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NumberField, TextField } from '../../components';
import { FormSheet } from '../../components/modals/FormSheet';

interface Props {
  employeeId: string;
  year: number;
  onClose(): void;
}

export function AdjustmentSheet({
  employeeId,
  year,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const form = useSchemaForm(AdjustmentFields, {
    id: useNewId(),
    employeeId,
    year,
    reason: '',
  });
  const adjust = useWrite(balanceCalls.adjust);
  return (
    <FormSheet
      title={`${t('requests.balance.adjust')} ${year}`}
      form={form}
      onSubmit={body => adjust.mutateAsync({ body })}
      onClose={onClose}
    >
      <NumberField
        control={form.control}
        name="days"
        label={t('requests.balance.days')}
        hint={t('requests.balance.daysHint')}
        decimal
        signed
      />
      <TextField
        control={form.control}
        name="reason"
        label={t('common.reason')}
        multiline
      />
    </FormSheet>
  );
}
