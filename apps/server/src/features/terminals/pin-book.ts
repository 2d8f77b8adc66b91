import {
  addDays,
  changedFrom,
  latestValue,
  matchByNumber,
  pinKey,
  startHistory,
  valueOn,
  type DateRange,
  type History,
  type LocalDate,
} from '@attendance/rules';
import type { Db } from '../../platform/database/database';
import { chunksOf, groupBy } from '../../platform/database/prepared';
import { loadPeople, type Person } from '../../organisation/people/person';
import {
  findPins,
  holdersOfNumbers,
  lendingsTo,
  savePins,
  type PinRow,
} from './pin-queries';
import type { TerminalRow } from './queries';
import { dateOf } from './readers/steps';
import type { NewScan } from './scan-queries';
import type { Site } from './site';

export const PINS_PER_STEP = 128;

export type PinHolder = Person | 'nobody' | 'unknown';

const NOBODY = 'nobody';
const BY_NUMBER = 'by_number';
/** An employee's id, or one of the two words above. */
type Choices = History<{ owner: string }>;

/** Some of one terminal's PINs: whose each is, and what has been learnt of them since they were loaded. */
export class PinBook {
  private readonly changed = new Set<PinRow>();
  private readonly holders: Map<string, Person[]>;

  private constructor(
    private readonly terminal: TerminalRow,
    private readonly today: LocalDate,
    private readonly rows: Map<string, PinRow>,
    private readonly choices: Map<string, Choices>,
    private readonly people: Map<string, Person>,
  ) {
    this.holders = groupBy(people.values(), person =>
      pinKey(person.employeeNumber ?? ''),
    );
  }

  static async load(
    db: Db,
    { company, terminal, now }: Site,
    keys: Iterable<string>,
    known: string[] = [],
  ): Promise<PinBook> {
    const { companyId, id, branchId } = terminal;
    const pins = [...new Set(keys)];
    const rows: PinRow[] = [];
    for (const some of chunksOf(pins))
      rows.push(...(await findPins(db, { companyId, id, pins: some })));
    const choices = new Map<string, Choices>();
    for (const { pin, owners } of rows) {
      if (owners) choices.set(pin, JSON.parse(owners) as Choices);
    }
    const ids = [...choices.values()].flat().map(choice => choice.owner);
    const byNumber = pins.filter(
      pin => choices.get(pin)?.some(({ owner }) => owner === BY_NUMBER) ?? true,
    );
    for (const some of chunksOf(byNumber)) {
      const holders = await holdersOfNumbers(db, { companyId, pins: some });
      ids.push(...holders.map(holder => holder.id));
    }
    const people = await loadPeople(db, companyId, [...ids, ...known]);
    const visitors = people.filter(
      person =>
        person.branchId !== branchId &&
        byNumber.includes(pinKey(person.employeeNumber ?? '')),
    );
    for (const some of chunksOf(visitors)) {
      const lent = await lendingsTo(db, {
        companyId,
        branchId,
        ids: some.map(person => person.id),
      });
      for (const person of some)
        Object.assign(person, {
          lendings: lent.filter(row => row.employeeId === person.id),
        });
    }
    return new PinBook(
      terminal,
      company.today(now),
      new Map(rows.map(row => [row.pin, row])),
      choices,
      new Map(people.map(person => [person.id, person])),
    );
  }

  static forScans(
    db: Db,
    site: Site,
    scans: readonly NewScan[],
  ): Promise<PinBook> {
    const seen = scans.flatMap(scan => (scan.selfie && scan.employeeId) || []);
    return PinBook.load(
      db,
      site,
      scans.map(scan => scan.pin),
      seen,
    );
  }

  find(pin: string): PinRow | undefined {
    return this.rows.get(pin);
  }

  ownerOn(
    pin: string,
    date: LocalDate,
    branchId = this.terminal.branchId,
  ): PinHolder {
    const choices = this.choices.get(pin);
    const owner = choices ? valueOn(choices, date).owner : BY_NUMBER;
    if (owner === NOBODY) return 'nobody';
    const person =
      owner === BY_NUMBER
        ? matchByNumber(this.holders.get(pin) ?? [], branchId, date, this.today)
        : this.people.get(owner);
    return person ?? 'unknown';
  }

  /** A kiosk's scan is theirs whose face was checked, whoever has that number later. */
  ownerOf(scan: NewScan, date = dateOf(scan)): PinHolder {
    const seen = scan.selfie && this.people.get(scan.employeeId ?? '');
    return seen || this.ownerOn(scan.pin, date, scan.branchId);
  }

  /** The owner on a date, or else on the day before, whose night shift may end on it. */
  ownerAround(pin: string, date: LocalDate): PinHolder {
    const owner = this.ownerOn(pin, date);
    return owner === 'unknown' ? this.ownerOn(pin, addDays(date, -1)) : owner;
  }

  /** Records facts about a PIN, which it adds if it is new. */
  note(pin: string, facts: Partial<PinRow>): void {
    let row = this.rows.get(pin);
    if (!row) {
      const { companyId, id: terminalId } = this.terminal;
      row = {
        companyId,
        terminalId,
        pin,
        spelling: pin,
        name: null,
        privilege: null,
        owners: null,
        state: 'unknown',
        employeeId: null,
        firstScanOn: null,
        lastScanOn: null,
        removed: 0,
        importNumber: null,
        earlierName: null,
      };
      this.rows.set(pin, row);
      this.changed.add(row);
    }
    let key: keyof PinRow;
    for (key in facts) {
      const value = facts[key];
      if (value === undefined || row[key] === value) continue;
      (row as Record<keyof PinRow, unknown>)[key] = value;
      this.changed.add(row);
    }
  }

  noteScans(pin: string, { from, to }: DateRange): void {
    const { firstScanOn, lastScanOn } = this.rows.get(pin) ?? {};
    if (!firstScanOn || from < firstScanOn)
      this.note(pin, { firstScanOn: from });
    if (!lastScanOn || lastScanOn < to)
      this.note(pin, { lastScanOn: to, removed: 0 });
    this.rematch(pin);
  }

  /** Records whom a PIN that HR has not mapped matches, as of its last scan or else today. */
  rematch(pin: string): void {
    const row = this.rows.get(pin);
    if (row?.owners) return;
    const owner = this.ownerAround(pin, row?.lastScanOn ?? this.today);
    this.note(
      pin,
      typeof owner === 'object'
        ? { state: 'matched', employeeId: owner.id }
        : { state: 'unknown', employeeId: null },
    );
  }

  /** HR's choice, for all time or from a date on. */
  assign(pin: string, person: Person | null, from?: LocalDate): void {
    const row = this.rows.get(pin);
    const owner = person?.id ?? NOBODY;
    const earlier =
      this.choices.get(pin) ??
      startHistory({ owner: row?.employeeId ?? BY_NUMBER });
    const unchanged = latestValue(earlier).owner === owner;
    const choices = from
      ? changedFrom(earlier, from, { owner })
      : unchanged
        ? earlier
        : startHistory({ owner });
    if (person) this.people.set(person.id, person);
    this.choices.set(pin, choices);
    this.note(pin, {
      owners: JSON.stringify(choices),
      state: person ? 'mapped' : 'ignored',
      employeeId: person?.id ?? null,
    });
  }

  async save(tx: Db): Promise<void> {
    await savePins(tx, [...this.changed]);
    this.changed.clear();
  }
}
