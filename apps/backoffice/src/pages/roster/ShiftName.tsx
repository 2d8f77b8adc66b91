import type { Shift } from '@attendance/contract';
import type { CSSProperties, ReactNode } from 'react';
import classes from './RosterGrid.module.css';

export function shiftStyle(
  shift: Pick<Shift, 'color'> | undefined,
): CSSProperties | undefined {
  return (
    shift &&
    ({ '--shift': `var(--mantine-color-${shift.color}-5)` } as CSSProperties)
  );
}

/** For a narrow cell: the shift's code, or as much of its name as tells it from the others. */
export function shortName(shift: Shift, all: readonly Shift[]): string {
  const others = all.filter(other => other !== shift);
  const starts = [1, 2, 3].map(length => shift.name.slice(0, length));
  const own = starts.find(
    start =>
      !others.some(other => (other.code ?? other.name).startsWith(start)),
  );
  return shift.code ?? own ?? shift.name.slice(0, 1) + shift.name.slice(-1);
}

export function ShiftName({
  shift,
}: {
  shift: Pick<Shift, 'name' | 'color'> | undefined;
}): ReactNode {
  return (
    <>
      <i className={classes.swatch} style={shiftStyle(shift)} />
      {shift?.name}
    </>
  );
}
