import { useLanguage } from '@attendance/client';
import { REQUEST_TITLES, say } from '@attendance/contract';
import {
  ASKABLE_TYPES,
  REQUEST_RULES,
  type RequestShape,
  type RequestType,
} from '@attendance/rules';
import type { ComponentType, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SelectField, TextField } from '../../components';
import type { PeriodForm } from '../../requesting/usePeriodForm';
import { DateFields } from './DateFields';
import { SwapFields } from './SwapFields';
import { TimeFields } from './TimeFields';
import { WithdrawalFields } from './WithdrawalFields';

const FIELDS: Record<RequestShape, ComponentType<PeriodForm>> = {
  dates: DateFields,
  hours: TimeFields,
  'punch times': TimeFields,
  colleague: SwapFields,
  request: WithdrawalFields,
};

interface Props {
  request: PeriodForm;
  types?: readonly RequestType[];
  preview: ReactNode;
}

/** The type, what that type asks for, its preview and the reason. */
export function RequestInputs({
  request,
  types = ASKABLE_TYPES,
  preview,
}: Props): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { form, values } = request;
  const Fields = FIELDS[REQUEST_RULES[values.type].sends];
  return (
    <>
      {ASKABLE_TYPES.includes(values.type) && (
        <SelectField
          control={form.control}
          name="type"
          label={t('requests.type')}
          options={types.map(type => ({
            value: type,
            label: say(REQUEST_TITLES[type], language),
          }))}
        />
      )}
      <Fields {...request} />
      {preview}
      <TextField
        control={form.control}
        name="reason"
        label={t('common.reason')}
        hint={t('requests.form.reasonHint')}
        maxLength={500}
        multiline
      />
    </>
  );
}
