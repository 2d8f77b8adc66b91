import { namedShiftWords, usePages } from '@attendance/client';
import { requestCalls } from '@attendance/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  DateField,
  PickerField,
  type ListQuery,
  type Option,
} from '../../components';
import { useCalendar } from '../../hooks/useCalendar';
import { useKnownColleagues } from '../../requesting/useKnownColleagues';
import type { PeriodForm } from '../../requesting/usePeriodForm';
import { ShiftDateField } from './ShiftDateField';

export function SwapFields(props: PeriodForm): ReactElement {
  const { t } = useTranslation();
  const { today } = useCalendar();
  const { form, values, clock, employeeId } = props;
  const known = useKnownColleagues(employeeId);

  /** Offline, the colleagues who were last seen, without their shifts. */
  function useColleagues(search: string): ListQuery<Option> {
    const pages = usePages(
      requestCalls.colleagues,
      { query: { date: values.date, employeeId, search, limit: 50 } },
      { keepLast: true },
    );
    const offline = pages.error?.passing && !pages.data;
    const colleagues = offline
      ? known.filter(({ fullName }) =>
          fullName.toLowerCase().includes(search.toLowerCase()),
        )
      : pages.items;
    const items = colleagues.map(({ id, fullName, shift }) => ({
      value: id,
      label: fullName,
      detail: offline ? null : namedShiftWords(shift, clock.zone),
    }));
    return { ...pages, items };
  }

  return (
    <>
      <ShiftDateField {...props} label={t('common.date')} min={today} />
      <PickerField
        control={form.control}
        name="colleagueId"
        label={t('requests.swap.colleague')}
        source={useColleagues}
      />
      <DateField
        control={form.control}
        name="colleagueDate"
        label={t('requests.swap.colleagueDate')}
        hint={t('requests.swap.colleagueDateHint')}
        min={today}
        clearable
      />
    </>
  );
}
