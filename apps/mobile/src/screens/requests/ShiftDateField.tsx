import { formatInstant, type LocalDate } from '@attendance/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DateField } from '../../components';
import type { PeriodForm } from '../../requesting/usePeriodForm';

interface Props extends PeriodForm {
  label: string;
  min?: LocalDate;
}

/** A date, with its shift under it. */
export function ShiftDateField({
  form,
  clock: { zone, workDay },
  employeeId,
  label,
  min,
}: Props): ReactElement {
  const { t } = useTranslation();
  const shift = workDay?.shift;
  const hint = shift
    ? t(employeeId ? 'phone.team.shift' : 'requests.form.shift', {
        times: `${formatInstant(shift.start, zone, 'HH:mm')}–${formatInstant(shift.end, zone, 'HH:mm z')}`,
      })
    : undefined;
  return (
    <DateField control={form.control} name="date" {...{ label, hint, min }} />
  );
}
