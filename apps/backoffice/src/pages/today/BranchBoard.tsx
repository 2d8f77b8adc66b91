import type { Board, BoardCounts, BranchToday } from '@attendance/contract';
import { Progress, Text } from '@mantine/core';
import { Building2 } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  DataTable,
  PersonCell,
  SearchBox,
  TONE_COLOURS,
  useFormat,
  type Column,
} from '../../kit';
import classes from './board.module.css';
import {
  NARROW_STATES,
  useNarrow,
  SHOWN_STATES,
  STATE_TONES,
  turnoutOf,
  type Selection,
} from './states';

const SEARCH_FROM_BRANCHES = 12;

function Turnout({ counts }: { counts: BoardCounts }): ReactNode {
  const { t } = useTranslation();
  const { arrived, due } = turnoutOf(counts);
  return (
    <>
      <Text size="xs" c="dimmed" mb={4}>
        {due > 0
          ? t('office.today.arrived', { arrived, due })
          : t('office.today.nobodyDue')}
      </Text>
      <Progress
        value={due > 0 ? (100 * arrived) / due : 0}
        size={6}
        miw={90}
        aria-hidden
      />
    </>
  );
}

interface Props {
  board: Board;
  onSelect(selection: Selection): void;
}

export function BranchBoard({ board, onSelect }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [search, setSearch] = useState('');
  const narrow = useNarrow();
  const countColumns = (narrow ? NARROW_STATES : SHOWN_STATES).map(
    (state): Column<BranchToday> => {
      const header = t(`office.today.state.${state}`);
      return {
        header,
        align: 'center',
        cell: ({ branchId, name, counts: { [state]: people } }) => (
          <button
            type="button"
            className={classes.count}
            style={
              people > 0
                ? {
                    color: `var(--mantine-color-${TONE_COLOURS[STATE_TONES[state]]}-text)`,
                    fontWeight: 700,
                  }
                : undefined
            }
            aria-label={`${name}, ${header}: ${format.number(people)}`}
            onClick={() => onSelect({ branchId, state })}
          >
            {format.number(people)}
          </button>
        ),
      };
    },
  );
  const turnout: Column<BranchToday> = {
    header: t('office.today.turnout'),
    width: '16%',
    cell: ({ counts }) => <Turnout counts={counts} />,
  };
  return (
    <>
      {board.branches.length >= SEARCH_FROM_BRANCHES && (
        <SearchBox label={t('office.today.findBranch')} onSearch={setSearch} />
      )}
      <DataTable
        label={t('office.today.branches')}
        rows={board.branches.filter(({ name }) =>
          name.toLowerCase().includes(search.toLowerCase()),
        )}
        rowKey={branch => branch.branchId}
        onOpen={({ branchId }) => onSelect({ branchId })}
        maxHeight="max(360px, 100dvh - 390px)"
        empty={
          search
            ? { title: t('office.kit.noMatch') }
            : {
                icon: Building2,
                title: t('office.today.noBranches'),
                hint: t('office.today.noBranchesHint'),
              }
        }
        columns={[
          {
            header: t('common.branch'),
            width: narrow ? undefined : '18%',
            cell: ({ name, timeZone, counts }) => (
              <PersonCell
                name={name}
                details={[
                  narrow
                    ? t('office.today.arrived', turnoutOf(counts))
                    : format.time(board.serverTime, timeZone),
                ]}
              />
            ),
          },
          ...(narrow ? [] : [turnout]),
          ...countColumns,
        ]}
      />
    </>
  );
}
