import type { ReactNode } from 'react';
import classes from './DataTable.module.css';

interface Props {
  name: string;
  /** Shown under the name. Blank ones are left out. */
  details?: (string | null | undefined)[];
}

export function PersonCell({ name, details = [] }: Props): ReactNode {
  return (
    <>
      <span className={classes.name}>{name}</span>
      <span className={classes.details}>
        {details.filter(Boolean).join(' · ')}
      </span>
    </>
  );
}
