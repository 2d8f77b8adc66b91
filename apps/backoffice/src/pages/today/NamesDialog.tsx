import { hoursText, usePages } from '@attendance/client';
import {
  BOARD_STATES,
  BoardState,
  boardCalls,
  type TeamMember,
} from '@attendance/contract';
import { Group } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import {
  Choice,
  Dialog,
  PagedTable,
  PersonCell,
  SearchBox,
  StatusBadge,
  Toolbar,
  useFormat,
  useMe,
  type Column,
} from '../../kit';
import {
  CLOCK_REFRESH,
  STATE_TONES,
  useNarrow,
  type Selection,
} from './states';

function Standing({
  state: standing,
  lateMinutes,
  overdueMinutes,
}: TeamMember): ReactNode {
  const { t } = useTranslation();
  const state = overdueMinutes > 0 ? 'overdue' : standing;
  return (
    <Group gap={4}>
      <StatusBadge tone={STATE_TONES[state]}>
        {t(`office.today.state.${state}`)}
      </StatusBadge>
      {lateMinutes > 0 && (
        <StatusBadge tone="warn">
          {t('office.today.lateBy', { minutes: lateMinutes })}
        </StatusBadge>
      )}
    </Group>
  );
}

interface Props {
  title: string;
  selection: Selection;
  onSelect(selection: Selection): void;
  onClose(): void;
}

export function NamesDialog({
  title,
  selection,
  onSelect,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigate = useNavigate();
  const { role } = useMe();
  const [search, setSearch] = useState('');
  const team = usePages(
    boardCalls.team,
    { query: { ...selection, search } },
    { ...CLOCK_REFRESH, keepLast: true },
  );
  const time = (instant: string | null, { timeZone }: TeamMember): string =>
    instant ? format.time(instant, timeZone) : '–';
  const narrow = useNarrow();
  const hours: Column<TeamMember>[] = [
    {
      header: t('office.today.shift'),
      cell: person => person.shiftName ?? '–',
    },
    {
      header: t('office.today.firstIn'),
      cell: person => time(person.firstIn, person),
    },
    {
      header: t('office.today.lastOut'),
      cell: person => time(person.lastOut, person),
    },
  ];
  return (
    <Dialog title={title} size={900} onClose={onClose}>
      <Toolbar>
        <SearchBox label={t('office.kit.findEmployee')} onSearch={setSearch} />
        <Choice
          aria-label={t('common.status')}
          placeholder={t('office.today.everyone')}
          clearable
          data={BOARD_STATES.map(state => ({
            value: state,
            label: t(`office.today.state.${state}`),
          }))}
          value={selection.state ?? null}
          onChange={state =>
            onSelect({ ...selection, state: BoardState.safeParse(state).data })
          }
        />
      </Toolbar>
      <PagedTable
        label={title}
        query={team}
        rowKey={person => person.employeeId}
        onOpen={
          role === 'hr'
            ? person => navigate(`/employees/${person.employeeId}`)
            : undefined
        }
        maxHeight="65dvh"
        empty={{ title: t('office.today.nobody') }}
        columns={[
          {
            header: t('common.employee'),
            cell: person => (
              <PersonCell
                name={person.fullName}
                details={[
                  person.employeeNumber,
                  selection.branchId ? null : person.branchName,
                  person.lentFrom &&
                    t('office.today.lentFrom', { name: person.lentFrom }),
                  narrow ? (hoursText(person) ?? person.shiftName) : null,
                ]}
              />
            ),
          },
          ...(narrow ? [] : hours),
          {
            header: t('common.status'),
            cell: person => <Standing {...person} />,
          },
        ]}
      />
    </Dialog>
  );
}
