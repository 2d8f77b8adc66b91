import {
  hoursAndBreak,
  i18n,
  noShiftText,
  stretchesOf,
  timeAwayText,
  usePages,
  useRead,
  useShifts,
} from '@attendance/client';
import {
  rosterCalls,
  type RosterCell,
  type RosterRow,
  type RosterView,
  type Shift,
} from '@attendance/contract';
import { datesIn } from '@attendance/rules';
import { Checkbox, Stack, Text } from '@mantine/core';
import { Users } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  DataTable,
  PagedTable,
  PersonCell,
  useFormat,
  type Column,
} from '../../kit';
import { DayGrid } from './DayGrid';
import classes from './RosterGrid.module.css';
import { ShiftName, shiftStyle, shortName } from './ShiftName';
import type { Selection } from './useSelection';

interface Props {
  view: RosterView;
  narrow: boolean;
  selection: Selection;
  onOpen(person: RosterRow, cell: RosterCell): void;
}

/** All that a date holds, in words. */
export function cellText(cell: RosterCell, shift: Shift | undefined): string {
  const { hours, holiday, lentTo, leave } = cell;
  return [
    shift?.name ?? noShiftText(cell),
    hours && hoursAndBreak(hours),
    holiday,
    lentTo && i18n.t('roster.lentTo', { branch: lentTo.name }),
    leave && timeAwayText(leave),
  ]
    .filter(Boolean)
    .join(' · ');
}

/** A cell's word, and the small line under it. */
function linesOf(
  cell: RosterCell,
  name: string | undefined,
  narrow: boolean,
): [string, string?] {
  const { leave, lentTo, hours } = cell;
  const away =
    leave && i18n.t(`roster.away.${leave.type}`) + (leave.halfDay ? '½' : '');
  if (away && leave.status === 'approved' && !leave.halfDay) return [away];
  const plain = cell.working ? '•' : '–';
  const word =
    name ??
    (!narrow && (cell.working || cell.assigned || cell.holiday)
      ? noShiftText(cell)
      : plain);
  if (away) return [word, leave.status === 'pending' ? `${away}?` : away];
  if (lentTo && cell.working) return [word, `→${lentTo.name}`];
  if (!hours || narrow) return [word];
  return [
    word,
    stretchesOf(hours)
      .map(stretch => stretch.join('–'))
      .join(' ')
      .replaceAll(':00', ''),
  ];
}

export function RosterGrid({
  view,
  narrow,
  selection,
  onOpen,
}: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const shifts = useShifts();
  const shiftOf = (id: string | null): Shift | undefined =>
    shifts.find(shift => shift.id === id);
  const rows = usePages(rosterCalls.grid, { query: { ...view, limit: 50 } });
  const headcount =
    useRead(
      rosterCalls.headcount,
      { query: view },
      { enabled: rows.items.length > 0 },
    ).data?.items ?? [];
  const dates = datesIn(view);

  function dayColumns<Row>(
    cell: (row: Row, day: number) => ReactNode,
  ): Column<Row>[] {
    return dates.map((date, day) => ({
      header: format.date(date, narrow ? 'ddd[\n]D' : 'ddd[\n]D MMM'),
      align: 'center',
      cell: row => cell(row, day),
    }));
  }

  // A bare button, since a grid draws some hundreds of them.
  function dayButton(row: RosterRow, day: number): ReactNode {
    const cell = row.days[day];
    if (!cell?.employed) return null;
    const shift = shiftOf(cell.shiftId);
    const label = `${row.fullName}, ${format.date(cell.date)}: ${cellText(cell, shift)}`;
    const [word, under] = linesOf(
      cell,
      shift && (narrow ? shortName(shift, shifts) : shift.name),
      narrow,
    );
    return (
      <button
        type="button"
        className={classes.cell}
        style={shiftStyle(shift)}
        aria-label={label}
        title={label}
        data-shift={shift && (cell.assigned ? 'assigned' : 'usual')}
        data-leave={cell.leave?.status}
        data-holiday={cell.holiday ?? undefined}
        data-fixed={cell.fixed || undefined}
        onClick={() => onOpen(row, cell)}
      >
        <span>{word}</span>
        {under && <small>{under}</small>}
      </button>
    );
  }

  return (
    <DayGrid>
      <Stack
        gap="xs"
        className={classes.roster}
        style={{ '--days': dates.length }}
      >
        <PagedTable
          label={t('roster.title')}
          query={rows}
          rowKey={row => row.employeeId}
          maxHeight="max(380px, 100dvh - 420px)"
          empty={{
            icon: Users,
            title: t('roster.nobody'),
            hint: t('roster.nobodyHint'),
          }}
          columns={[
            {
              header: t('common.employee'),
              width: narrow ? undefined : 170,
              cell: row => (
                <Checkbox
                  size={narrow ? 'xs' : undefined}
                  styles={{ body: { alignItems: 'center' } }}
                  checked={selection.has(row)}
                  onChange={() => selection.toggle(row)}
                  label={
                    <PersonCell
                      name={row.fullName}
                      details={[row.employeeNumber, row.branchName]}
                    />
                  }
                />
              ),
            },
            ...dayColumns(dayButton),
          ]}
        />
        {headcount.length > 0 && (
          <DataTable
            label={t('roster.headcount')}
            rows={headcount}
            rowKey={row => row.shiftId}
            empty={{ title: t('common.none') }}
            columns={[
              {
                header: t('roster.headcount'),
                width: narrow ? undefined : 170,
                cell: row => <ShiftName shift={shiftOf(row.shiftId)} />,
              },
              ...dayColumns<(typeof headcount)[number]>(
                ({ people }, day) => people[day] || '–',
              ),
            ]}
          />
        )}
        {rows.items.length > 0 && (
          <Text size="xs" c="dimmed">
            {t('roster.legend')}
          </Text>
        )}
      </Stack>
    </DayGrid>
  );
}
