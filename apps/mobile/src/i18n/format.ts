import { i18n } from '@attendance/client';
import { say } from '@attendance/contract';
import type { Language } from '@attendance/rules';

/** Metres are rounded up, as in a refusal, so that "100 m" is never outside a 100 m radius. */
export function formatDistance(metres: number, language: Language): string {
  // The inner rounding drops floating-point dust, which would turn 40 into 41.
  const whole = Math.ceil(Number(metres.toFixed(3)));
  if (whole <= 1000) return `${whole} m`;
  const km = Number((whole / 1000).toFixed(whole < 100_000 ? 1 : 0));
  return say(['{{km}} km', '{{km}} km'], language, { km });
}

/** As "7 h 30 min". */
export function formatMinutes(total: number, language: Language): string {
  const hours = Math.floor(total / 60);
  const minutes = Math.floor(total % 60);
  const unit = hours === 0 ? 'minutes' : minutes === 0 ? 'hours' : 'both';
  return i18n.t(`shell.duration.${unit}`, { hours, minutes, lng: language });
}
