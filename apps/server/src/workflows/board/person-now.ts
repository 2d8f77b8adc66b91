import type { Day, Standing } from '@attendance/rules';
import type { Person } from '../../organisation/people/person';

/** As much of a day as the board shows. */
export type BoardDay = Pick<
  Day,
  | 'date'
  | 'status'
  | 'branchId'
  | 'shiftId'
  | 'firstIn'
  | 'lastOut'
  | 'lateMinutes'
  | 'leaveDays'
  | 'permitMinutes'
  | 'tripZone'
>;

export interface PersonNow {
  person: Person;
  day: BoardDay;
  standing: Standing;
  overdueMinutes: number;
}
