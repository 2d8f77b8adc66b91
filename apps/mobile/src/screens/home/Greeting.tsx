import type { Today } from '@attendance/contract';
import { MINUTE, formatInstant } from '@attendance/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../components';
import { useMe } from '../../hooks/useMe';
import { useNow } from '../../hooks/useNow';

/** The hour at which each begins. Indonesian divides the day differently from English. */
const PARTS_OF_DAY = [
  [18, 'evening'],
  [15, 'lateAfternoon'],
  [12, 'afternoon'],
  [11, 'lateMorning'],
  [3, 'morning'],
] as const;

export function Greeting({
  today,
}: {
  today: Today | undefined;
}): ReactElement {
  const { t } = useTranslation();
  const me = useMe();
  const now = useNow(MINUTE);
  const hour = Number(
    formatInstant(today?.serverTime ?? now, me.timeZone, 'H'),
  );
  const part = PARTS_OF_DAY.find(([from]) => hour >= from)?.[1] ?? 'evening';
  // "I Made" and "Ni Luh" open with a particle, and "M. Rizki" with an initial.
  const name =
    me.fullName.split(/\s+/).find(word => word.length > 2) ?? me.fullName;
  return (
    <Text role="heading" variant="headline">
      {t(`home.greeting.${part}`, { name })}
    </Text>
  );
}
