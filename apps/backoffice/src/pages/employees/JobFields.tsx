import { useShiftOptions } from '@attendance/client';
import { Role } from '@attendance/contract';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SelectField, type FieldProps } from '../../kit';

export function RoleField<V extends FieldValues, R>(
  props: FieldProps<V, R>,
): ReactNode {
  const { t } = useTranslation();
  return (
    <SelectField
      {...props}
      data={Role.options.map(value => ({
        value,
        label: t(`common.role.${value}`),
      }))}
    />
  );
}

/** A retired shift is offered only to someone who still has it. */
export function DefaultShiftField<V extends FieldValues, R>(
  props: FieldProps<V, R>,
): ReactNode {
  const { t } = useTranslation();
  const shifts = useShiftOptions(props.form.getValues(props.name));
  return (
    <SelectField
      {...props}
      clearable
      placeholder={t('common.none')}
      data={shifts}
    />
  );
}
