import { hoursText, usePages, useRead } from '@attendance/client';
import {
  boardCalls,
  type BoardState,
  type TeamMember,
} from '@attendance/contract';
import { MINUTE } from '@attendance/rules';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  Chip,
  FilterChips,
  Page,
  PagedList,
  Row,
  SearchInput,
} from '../../components';
import { useDebounced } from '../../hooks/useDebounced';
import type { ScreenProps } from '../../navigation/routes';
import type { Tone } from '../../themes/theme';

const STATE_TONES: Record<BoardState, Tone> = {
  in: 'good',
  late: 'warn',
  overdue: 'bad',
  expected: 'neutral',
  out: 'neutral',
  review: 'warn',
  leave: 'neutral',
  trip: 'neutral',
  absent: 'bad',
  incomplete: 'bad',
  off: 'neutral',
};

const stateOf = ({ state, overdueMinutes }: TeamMember): BoardState =>
  overdueMinutes > 0 ? 'overdue' : state;

/** Standings also change with the clock, which sends no event. */
const LIVE = { refetchInterval: MINUTE, keepLast: true };

export function TeamTodayScreen({
  navigation,
}: ScreenProps<'TeamToday'>): ReactElement {
  const { t } = useTranslation();
  const [state, setState] = useState<BoardState>();
  const [typed, setTyped] = useState('');
  const search = useDebounced(typed);
  const totals = useRead(boardCalls.board, undefined, LIVE).data?.totals;
  const team = usePages(
    boardCalls.team,
    { query: { state, search, limit: 50 } },
    LIVE,
  );
  const filters = (Object.keys(STATE_TONES) as BoardState[])
    .filter(value => value === state || totals?.[value])
    .map(value => ({
      value,
      label: `${t(`office.today.state.${value}`)} ${totals?.[value] ?? ''}`,
    }));

  function details(member: TeamMember): string {
    const late =
      member.lateMinutes > 0 &&
      t('months.day.lateBy', { minutes: member.lateMinutes });
    return [
      hoursText(member) ?? member.shiftName,
      late,
      member.branchName,
      member.lentFrom && t('office.today.lentFrom', { name: member.lentFrom }),
    ]
      .filter(Boolean)
      .join(' · ');
  }

  return (
    <Page title={t('months.team.title')} scroll={false}>
      <PagedList
        query={team}
        keyOf={member => member.employeeId}
        gap={0}
        empty={{
          icon: Users,
          title: t('months.team.empty'),
          message: t('months.team.emptyHint'),
        }}
        header={
          <>
            <SearchInput value={typed} onChange={setTyped} />
            <FilterChips<BoardState | undefined>
              label={t('common.status')}
              options={[
                {
                  value: undefined,
                  label: `${t('common.all')} ${totals?.people ?? ''}`,
                },
                ...filters,
              ]}
              value={state}
              onChange={setState}
            />
          </>
        }
        renderItem={member => (
          <Row
            title={member.fullName}
            subtitle={details(member)}
            leading={<Avatar name={member.fullName} size={40} />}
            trailing={
              <Chip
                label={t(`office.today.state.${stateOf(member)}`)}
                tone={STATE_TONES[stateOf(member)]}
              />
            }
            onPress={() =>
              navigation.navigate('MemberSummary', {
                employeeId: member.employeeId,
                fullName: member.fullName,
              })
            }
          />
        )}
      />
    </Page>
  );
}
