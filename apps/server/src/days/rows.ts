import {
  DAY_FIGURES,
  type Day,
  type Doubt,
  type Instant,
  type LeaveTaken,
} from '@attendance/rules';
import type { Person } from '../organisation/people/person';
import { bit } from '../platform/schema/columns';
import type { Row } from '../platform/schema/tables';
import type { StoredDay } from './queries';

const toJson = (list: readonly unknown[]): string | null =>
  list.length > 0 ? JSON.stringify(list) : null;
const toList = <Item>(json: string | null): Item[] =>
  json ? (JSON.parse(json) as Item[]) : [];

function isOrdinary(day: Day): boolean {
  return (
    day.status === 'present' &&
    day.doubts.length === 0 &&
    DAY_FIGURES.every(({ name, everyday }) => everyday || day[name] === 0)
  );
}

export function toRow({ companyId, id }: Person, day: Day): Row<'days'> {
  return {
    companyId,
    employeeId: id,
    ordinary: bit(isOrdinary(day)),
    ...day,
    employed: bit(day.employed),
    leave: toJson(day.leave),
    uncoveredOvertime: toJson(day.uncoveredOvertime),
    doubts: toJson(day.doubts),
    confirmed: bit(day.confirmed),
    corrected: bit(day.corrected),
  };
}

export function toDay(day: StoredDay): Day {
  return {
    ...day,
    employed: day.employed === 1,
    leave: toList<LeaveTaken>(day.leave),
    uncoveredOvertime: toList<Instant>(day.uncoveredOvertime),
    doubts: day.confirmed ? [] : toList<Doubt>(day.doubts),
    confirmed: day.confirmed === 1,
    corrected: day.corrected === 1,
  };
}
