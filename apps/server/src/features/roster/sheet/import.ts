import {
  DAY_OFF,
  KEEP_AS_IS,
  rosterSheetRefusals,
  say,
  type RosterImport,
  type SheetReading,
  type Wording,
} from '@attendance/contract';
import {
  daysBetween,
  spanOf,
  type Language,
  type LocalDate,
} from '@attendance/rules';
import { Refusal } from '../../../platform/refusal';
import { readSheets } from '../../../platform/spreadsheets/read';
import { giveWay } from '../../../platform/tasks/give-way';
import { fillRoster, type Rostering } from '../fill';
import { labelKey } from '../shifts';
import { codeMeanings, personFinder } from './matching';
import { rowsOfSheet, type SheetRow } from './rows';

const MAX_ROWS = 20_000;
const ROWS_PER_TURN = 250;
const MOST_LISTED = 100;

async function readRows(
  bytes: Buffer,
  hints: Parameters<typeof rowsOfSheet>[1],
): Promise<{ rows: SheetRow[]; dates: LocalDate[] }> {
  const rows: SheetRow[] = [];
  const dates = new Set<LocalDate>();
  for (const sheet of await readSheets(bytes, MAX_ROWS)) {
    for (const row of rowsOfSheet(sheet, hints)) {
      for (const [date] of row.codes) dates.add(date);
      if (rows.push(row) % ROWS_PER_TURN === 0) await giveWay();
    }
  }
  if (rows.length === 0) throw new Refusal(rosterSheetRefusals.not_a_roster);
  return { rows, dates: [...dates] };
}

export async function importRoster(
  rostering: Rostering,
  bytes: Buffer,
  reading: SheetReading,
  language: Language,
): Promise<RosterImport> {
  const { company, now, preview } = rostering;
  const meanings = codeMeanings(company, reading);
  const { rows, dates } = await readRows(bytes, {
    today: company.today(now),
    month: reading.month,
  });
  const range = spanOf(dates);
  if (daysBetween(range.from, range.to) >= 366)
    throw new Refusal(rosterSheetRefusals.dates_far_apart, { ...range });
  const findPerson = await personFinder(rostering, range);

  const wanted = new Map<string, Map<LocalDate, string>>();
  const unknown = new Map<string, string>();
  /** Adds a row to `wanted`, or gives its fault. */
  function take(row: SheetRow): Wording | undefined {
    const person = findPerson(row);
    if (!('id' in person)) return person;
    const days = new Map(wanted.get(person.id));
    for (const [date, code] of row.codes) {
      const means = meanings.get(labelKey(code));
      if (!means) unknown.set(labelKey(code), code.slice(0, 200));
      if (!means || means === KEEP_AS_IS) continue;
      if ((days.get(date) ?? means) !== means)
        return [
          `An earlier row gives ${person.fullName} another shift on ${date}`,
          `Baris sebelumnya memberi ${person.fullName} shift lain pada ${date}`,
        ];
      days.set(date, means);
    }
    wanted.set(person.id, days);
    return undefined;
  }
  const faults: RosterImport['errors'] = [];
  for (const [index, row] of rows.entries()) {
    const fault = take(row);
    if (fault) faults.push({ row: row.row, message: say(fault, language) });
    if ((index + 1) % ROWS_PER_TURN === 0) await giveWay();
  }

  const errors = faults.slice(0, MOST_LISTED);
  const unknownCodes = [...unknown.values()].slice(0, MOST_LISTED);
  if (!preview && errors[0] && !reading.skipErrors)
    throw new Refusal(rosterSheetRefusals.roster_errors, errors[0], { errors });
  if (!preview && unknownCodes.length > 0)
    throw new Refusal(
      rosterSheetRefusals.unknown_codes,
      { codes: unknownCodes.join(', ') },
      { unknownCodes },
    );

  const changes: RosterImport['changes'] = [];
  const outcome = await fillRoster(rostering, {
    action: 'roster.import',
    employeeIds: [...wanted.keys()],
    dates,
    // A cell that says what the date already holds stores nothing, so an export can be read back.
    choose({ id }, { date, shift, working }) {
      const means = wanted.get(id)?.get(date);
      if (!means || means === (working ? shift?.id : DAY_OFF)) return undefined;
      return { shiftId: means === DAY_OFF ? null : means };
    },
    onEntries({ id: employeeId, fullName }, entries) {
      if (entries.length === 0 || changes.length === MOST_LISTED) return;
      const days = entries.flatMap(entry =>
        'shiftId' in entry ? { date: entry.date, shiftId: entry.shiftId } : [],
      );
      changes.push({ employeeId, fullName, days });
    },
  });
  changes.sort((a, b) => a.fullName.localeCompare(b.fullName));
  return {
    ...outcome,
    ...range,
    people: wanted.size,
    changes,
    unknownCodes,
    errors,
    errorCount: faults.length,
  };
}
