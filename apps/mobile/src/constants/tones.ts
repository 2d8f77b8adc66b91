import type { DayView, Punch } from '@attendance/contract';
import type { Tone } from '../themes/theme';

export const PUNCH_TONES: Record<Punch['status'], Tone> = {
  valid: 'good',
  flagged: 'warn',
  voided: 'neutral',
};

export const DAY_TONES: Record<DayView['status'], Tone> = {
  present: 'good',
  working: 'good',
  leave: 'good',
  review: 'warn',
  incomplete: 'bad',
  absent: 'bad',
  off: 'neutral',
  holiday: 'neutral',
  upcoming: 'neutral',
};
