import { shiftLines, usePages, useRead } from '@attendance/client';
import { rosterCalls, type ListedShift } from '@attendance/contract';
import { addDays } from '@attendance/rules';
import Clock from 'lucide-react-native/icons/clock';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  Button,
  Chip,
  IconButton,
  Page,
  PagedList,
  Row,
} from '../../../components';
import { useCalendar } from '../../../hooks/useCalendar';
import { AssignSheet } from './AssignSheet';
import { ShiftSheet } from './ShiftSheet';

/** Rosters are made about a month ahead, so December already warns of next year. */
const PLANNING_DAYS = 31;

export function ShiftsScreen(): ReactElement {
  const { t } = useTranslation();
  const [editing, edit] = useState<{ shift?: ListedShift }>();
  const [assigning, setAssigning] = useState(false);
  const year = Number(addDays(useCalendar().today, PLANNING_DAYS).slice(0, 4));
  const advice = useRead(rosterCalls.holidayAdvice, { query: { year } });
  const shifts = usePages(rosterCalls.shifts);
  const add = { label: t('roster.newShift'), onPress: () => edit({}) };
  return (
    <Page
      title={t('roster.shifts')}
      scroll={false}
      actions={<IconButton icon={Plus} {...add} />}
      footer={
        shifts.items.length > 0 && (
          <Button
            label={t('roster.assign')}
            onPress={() => setAssigning(true)}
          />
        )
      }
    >
      <PagedList
        query={shifts}
        gap={0}
        empty={{
          icon: Clock,
          title: t('roster.noShifts'),
          message: t('roster.noShiftsHint'),
          action: add,
        }}
        header={
          advice.data?.empty && (
            <Banner
              tone="warn"
              title={t('roster.noHolidays', { year })}
              message={t('roster.noHolidaysHint')}
            />
          )
        }
        renderItem={shift => (
          <Row
            icon={Clock}
            title={shift.name}
            subtitle={[
              ...shiftLines(shift),
              t('roster.graceOf', { minutes: shift.graceMin }),
            ].join(' · ')}
            trailing={
              shift.active && shift.planned.length === 0 ? undefined : (
                <Chip
                  label={t(shift.active ? 'roster.planned' : 'roster.retired')}
                />
              )
            }
            onPress={() => edit({ shift })}
          />
        )}
      />
      {editing && <ShiftSheet {...editing} onClose={() => edit(undefined)} />}
      {assigning && <AssignSheet onClose={() => setAssigning(false)} />}
    </Page>
  );
}
