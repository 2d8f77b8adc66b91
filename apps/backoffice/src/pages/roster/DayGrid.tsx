import type { CSSProperties, ReactNode } from 'react';
import { TONE_COLOURS, type Tone } from '../../kit';
import classes from './DayGrid.module.css';

/** Tightens a table of people by dates, and keeps its first column in view. */
export function DayGrid({ children }: { children: ReactNode }): ReactNode {
  return <div className={classes.grid}>{children}</div>;
}

interface DayProps {
  label: string;
  tone: Tone;
  marked?: boolean;
  onClick(): void;
  children: ReactNode;
}

function toneStyle(tone: Tone): CSSProperties {
  const shade = `--mantine-color-${TONE_COLOURS[tone]}-light`;
  return tone === 'muted'
    ? { backgroundColor: 'transparent', color: 'var(--mantine-color-dimmed)' }
    : { backgroundColor: `var(${shade})`, color: `var(${shade}-color)` };
}

/** A bare button, since a grid draws some two thousand of them. */
export function DayButton({
  label,
  tone,
  marked,
  ...button
}: DayProps): ReactNode {
  return (
    <button
      type="button"
      className={classes.day}
      style={toneStyle(tone)}
      aria-label={label}
      title={label}
      data-marked={marked || undefined}
      {...button}
    />
  );
}
