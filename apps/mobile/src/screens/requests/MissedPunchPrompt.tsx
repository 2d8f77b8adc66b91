import { useLanguage, useRead } from '@attendance/client';
import { requestCalls } from '@attendance/contract';
import { formatDate } from '@attendance/rules';
import { useIsFocused } from '@react-navigation/native';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../clocking/useToday';
import { Banner } from '../../components';
import { useDrafts } from '../../requesting/drafts';
import { MissedPunchDialog } from './MissedPunchDialog';

/** Offers a correction for the latest day that lacks an in or an out and has none on its way. */
export function MissedPunchPrompt(): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const focused = useIsFocused();
  const [openFor, setOpenFor] = useState<string>();
  const incomplete = useToday().data?.incompleteDays ?? [];
  const { data: pending } = useRead(
    requestCalls.list,
    { query: { type: 'correction', status: 'pending' } },
    { enabled: incomplete.length > 0 },
  );
  const asked = [
    ...useDrafts().map(
      ({ fields }) => fields.type === 'correction' && fields.workDate,
    ),
    ...(pending?.items.map(request => request.workDate) ?? []),
  ];
  const day = pending && incomplete.find(({ date }) => !asked.includes(date));
  if (!day) return null;
  const title = t(
    day.firstIn ? 'requests.forgotten.noOut' : 'requests.forgotten.noIn',
    {
      date: formatDate(day.date, 'dddd, D MMM', language),
    },
  );
  return (
    <>
      <Banner
        tone="warn"
        icon={ClockAlert}
        title={title}
        message={t('requests.forgotten.message')}
        action={{
          label: t('requests.forgotten.correct'),
          onPress: () => setOpenFor(day.date),
        }}
      />
      {focused && openFor === day.date && (
        <MissedPunchDialog
          day={day}
          title={title}
          onClose={() => setOpenFor(undefined)}
        />
      )}
    </>
  );
}
