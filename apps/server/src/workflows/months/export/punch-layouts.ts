import {
  datesIn,
  employedOn,
  pairsOf,
  type Mark,
  type Zone,
} from '@attendance/rules';
import { asClosed, loadLedgers, timelineOf } from '../../../days/ledger';
import type { Person } from '../../../organisation/people/person';
import type {
  ExportCell,
  ExportSheet,
} from '../../../platform/spreadsheets/write';
import { staffInTurns } from '../figures';
import { wallTime, type PayrollMonth } from './payroll-month';

/** Each has a month of punches to pair. */
const PEOPLE_PER_TURN = 64;

interface Layout {
  titles: string[];
  /** The rows for one person's work date. */
  rows(person: Person, marks: readonly Mark[], zone: Zone): ExportCell[][];
}

const LAYOUTS: Record<'odoo' | 'frappe', Layout> = {
  // Odoo refuses a second open row, so an in with no out is left out.
  odoo: {
    titles: ['Employee', 'Check In', 'Check Out'],
    rows: ({ fullName }, marks, zone) =>
      pairsOf(marks).map(({ start, end }) => [
        fullName,
        wallTime(start, zone),
        wallTime(end, zone),
      ]),
  },
  frappe: {
    titles: ['Employee', 'Time', 'Log Type'],
    rows: ({ employeeNumber, fullName }, marks, zone) =>
      marks.map(({ at, type }) => [
        employeeNumber ?? fullName,
        wallTime(at, zone),
        type.toUpperCase(),
      ]),
  },
};

/** The punches that count, with corrections applied, as another HR system imports them. */
export function punchSheet(
  { db, period, now }: PayrollMonth,
  layout: keyof typeof LAYOUTS,
  zone: Zone,
): Omit<ExportSheet, 'name'> {
  const { company, range, lock } = period;
  const { titles, rows } = LAYOUTS[layout];
  async function* allRows(): AsyncGenerator<ExportCell[][]> {
    for await (const people of staffInTurns(db.read, company.id, {
      limit: PEOPLE_PER_TURN,
    })) {
      for (const ledger of await loadLedgers(db.read, company, people, range)) {
        const timeline = timelineOf(asClosed(ledger), lock?.closedAt ?? now);
        yield datesIn(range)
          .filter(date => employedOn(ledger.person, date))
          .flatMap(date => rows(ledger.person, timeline.marksOn(date), zone));
      }
    }
  }
  return {
    columns: titles.map(title => ({ title, kind: 'text' })),
    rows: allRows(),
  };
}
