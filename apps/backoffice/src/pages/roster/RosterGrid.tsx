import { usePages, useShifts } from '@attendance/client';
import {
  rosterCalls,
  type RosterCell,
  type RosterRow,
} from '@attendance/contract';
import { datesIn, type DateRange } from '@attendance/rules';
import { Checkbox } from '@mantine/core';
import { Users } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  PagedTable,
  PersonCell,
  useFormat,
  type Column,
  type Tone,
} from '../../kit';
import { DayButton, DayGrid } from './DayGrid';
import { usePeopleFilter } from './PeopleFilters';
import type { Selection } from './useSelection';

interface Props {
  range: DateRange;
  selection: Selection;
  onOpen(person: RosterRow, cell: RosterCell): void;
}

function toneOf({ assigned, working, holiday }: RosterCell): Tone {
  if (holiday) return working ? 'warn' : 'info';
  if (!assigned) return 'muted';
  return working ? 'good' : 'info';
}

export function RosterGrid({ range, selection, onOpen }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const shiftNames = new Map(useShifts().map(({ id, name }) => [id, name]));
  const rows = usePages(rosterCalls.grid, {
    query: { ...usePeopleFilter(), ...range, limit: 50 },
  });

  function textOf({
    shiftId,
    working,
    holiday,
  }: RosterCell): string | undefined {
    if (shiftId) return shiftNames.get(shiftId);
    if (working) return t('roster.noShift');
    return t(holiday ? 'common.dayStatus.holiday' : 'roster.dayOff');
  }

  const dayColumns = datesIn(range).map((date, index): Column<RosterRow> => {
    const dateText = format.date(date);
    return {
      header: format.date(date, 'ddd[\n]D MMM'),
      align: 'center',
      width: '5.8%',
      cell(row) {
        const cell = row.days[index];
        if (!cell) return null;
        const text = textOf(cell);
        return (
          <DayButton
            label={`${row.fullName}, ${dateText}: ${text}${cell.holiday ? ` (${cell.holiday})` : ''}`}
            tone={toneOf(cell)}
            onClick={() => onOpen(row, cell)}
          >
            {cell.working || cell.assigned || cell.holiday ? text : '–'}
          </DayButton>
        );
      },
    };
  });

  return (
    <DayGrid>
      <PagedTable
        label={t('roster.title')}
        query={rows}
        rowKey={row => row.employeeId}
        empty={{
          icon: Users,
          title: t('roster.nobody'),
          hint: t('roster.nobodyHint'),
        }}
        columns={[
          {
            header: t('common.employee'),
            cell: row => (
              <Checkbox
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
          ...dayColumns,
        ]}
      />
    </DayGrid>
  );
}
