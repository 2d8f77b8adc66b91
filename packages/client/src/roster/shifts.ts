import {
  DAY_OFF,
  MAX_PAGE,
  rosterCalls,
  type ListedShift,
} from '@attendance/contract';
import { useTranslation } from 'react-i18next';
import { useRead } from '../hooks';
import { shiftHours } from './words';

interface ShiftOption {
  value: string;
  label: string;
}

/** Retired ones included, since past days still have them. */
export function useShifts(): ListedShift[] {
  const query = { limit: MAX_PAGE };
  return useRead(rosterCalls.shifts, { query }).data?.items ?? [];
}

/** The shifts that can be given to someone, and the one that they have. */
export function useShiftOptions(keepId?: string | null): ShiftOption[] {
  useTranslation();
  return useShifts()
    .filter(({ id, active }) => active || id === keepId)
    .map(shift => ({
      value: shift.id,
      label: `${shift.name} ${shiftHours(shift)}`,
    }));
}

/** Each shift, then a day off. */
export function useShiftChoices(): ShiftOption[] {
  const { t } = useTranslation();
  return [...useShiftOptions(), { value: DAY_OFF, label: t('roster.dayOff') }];
}
