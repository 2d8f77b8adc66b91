import { DAY_FIGURES, EVERYDAY_FIGURES, type Day } from '@attendance/rules';
import type { Bit, TableSpecs } from './columns';

type Lists = 'leave' | 'uncoveredOvertime' | 'doubts';
type Flags = 'employed' | 'confirmed' | 'corrected';

export interface DayTables {
  /** The days that have a punch or an approved request. The roster alone decides the rest. A list is JSON, or null when empty. */
  days: Omit<Day, Lists | Flags> &
    Record<Lists, string | null> &
    Record<Flags, Bit> & {
      companyId: string;
      employeeId: string;
      /** Present, with everyday figures alone and no doubt: nearly every day, and one that needs only adding up. */
      ordinary: Bit;
    };
  /** Some people's days that a large change has left to be recounted. */
  dueRecounts: {
    id: string;
    companyId: string;
    /** JSON. */
    employeeIds: string;
    fromDate: string;
    toDate: string;
  };
}

/** Bit 0 is the 1st. No payroll month holds a day number twice. */
export const DAY_BIT_SQL = '1 << (cast(substr("date", 9) as integer) - 1)';
const SUMMED = EVERYDAY_FIGURES.map(name => `"${name}"`).join(', ');

export const dayTables: TableSpecs = {
  days: {
    columns: {
      companyId: 'text',
      employeeId: 'text',
      date: 'text',
      status: 'text',
      employed: 'int',
      branchId: 'text',
      tripZone: 'text?',
      shiftId: 'text?',
      firstIn: 'instant?',
      lastOut: 'instant?',
      ...Object.fromEntries(
        DAY_FIGURES.map(({ name, unit }) => [
          name,
          unit === 'days' ? 'real' : 'int',
        ]),
      ),
      leave: 'text?',
      uncoveredOvertime: 'text?',
      doubts: 'text?',
      confirmed: 'int',
      corrected: 'int',
      ordinary: 'int',
      changesAt: 'instant?',
    },
    primaryKey: ['companyId', 'date', 'employeeId'],
    writtenIndexes: {
      days_ordinary: `("employeeId", "date", ${SUMMED}, (${DAY_BIT_SQL})) where "ordinary" = 1`,
      days_unusual: `("employeeId", "date") where "ordinary" = 0`,
    },
    sparseIndexes: [['changesAt']],
  },
  dueRecounts: {
    columns: {
      id: 'text',
      companyId: 'text',
      employeeIds: 'text',
      fromDate: 'text',
      toDate: 'text',
    },
    primaryKey: ['id'],
  },
};
