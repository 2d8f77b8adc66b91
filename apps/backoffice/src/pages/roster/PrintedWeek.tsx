import {
  noShiftText,
  periodText,
  shiftLines,
  timeAwayText,
  useShifts,
} from '@attendance/client';
import type { RosterCell, RosterRow } from '@attendance/contract';
import { datesIn, type DateRange } from '@attendance/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../kit';
import classes from './RosterGrid.module.css';
import { shiftStyle } from './ShiftName';

/** With more, the letters would be too small to read. */
export const PEOPLE_PER_PAGE = 80;
/** In CSS pixels: what A4 and Letter both leave for the table. */
const TABLE_HEIGHT = 860;
const ROW_HEIGHT_IN_EM = 1.6;

export function PrintedWeek({
  week,
  rows,
}: {
  week: DateRange;
  rows: RosterRow[];
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const shifts = useShifts().filter(({ id }) =>
    rows.some(row => row.days.some(day => day.shiftId === id)),
  );
  const branches = [...new Set(rows.map(row => row.branchName))];
  const fontSize = Math.min(
    14,
    (TABLE_HEIGHT / (rows.length + 1) - 1) / ROW_HEIGHT_IN_EM,
  );

  function draw(cell: RosterCell): ReactNode {
    const shift = shifts.find(({ id }) => id === cell.shiftId);
    const leave = cell.leave?.status === 'approved' ? cell.leave : undefined;
    const duty = shift?.name ?? (cell.employed ? noShiftText(cell) : '');
    const lent =
      cell.lentTo &&
      cell.working &&
      `${shift?.code ?? duty} →${cell.lentTo.name}`;
    return (
      <td key={cell.date} style={shiftStyle(leave ? undefined : shift)}>
        {leave ? timeAwayText(leave) : lent || duty}
      </td>
    );
  }

  return (
    <div className={`print-only ${classes.paper}`}>
      <h1>
        {[
          t('roster.title'),
          branches.length === 1 && branches[0],
          periodText(week),
        ]
          .filter(Boolean)
          .join(' · ')}
      </h1>
      <table style={{ fontSize }}>
        <thead>
          <tr>
            <th>{t('common.name')}</th>
            {datesIn(week).map(date => (
              <th key={date}>{format.date(date, 'ddd D')}</th>
            ))}
          </tr>
        </thead>
        <tbody>
          {rows.map(row => (
            <tr key={row.employeeId}>
              <th>{row.fullName}</th>
              {row.days.map(draw)}
            </tr>
          ))}
        </tbody>
      </table>
      <p>
        {shifts
          .map(
            shift =>
              `${shift.name}: ${shiftLines(shift.planned.findLast(plan => plan.from <= week.from) ?? shift).join('; ')}`,
          )
          .join('  |  ')}
      </p>
    </div>
  );
}
