import {
  MAX_IMPORT_ERRORS,
  importRefusals,
  say,
  type CellRemark,
  type ImportColumn,
  type ImportFaults,
  type Wording,
  type WordingValues,
} from '@attendance/contract';
import type { Language } from '@attendance/rules';
import { Refusal } from '../../platform/refusal';
import { headerKey } from '../../platform/spreadsheets/header';
import { COLUMNS, type Field } from './columns';

const BRANCHES_NAMED = 12;

/** Collects everything that is wrong with a file, so that HR can mend it in one go. */
export class Remarks {
  readonly warnings: CellRemark[] = [];
  readonly needs = new Set<ImportFaults['needs'][number]>();
  columns: ImportColumn[] = [];
  private readonly errors: CellRemark[] = [];
  private errorCount = 0;
  private readonly branchNames = new Map<string, string>();

  constructor(readonly language: Language) {}

  get unknownBranches(): string[] {
    return [...this.branchNames.values()].slice(0, BRANCHES_NAMED);
  }

  lacksBranch(name: string): void {
    this.branchNames.set(headerKey(name), name);
  }

  error(
    row: number,
    field: Field,
    wording: Wording,
    values?: WordingValues,
  ): void {
    this.errorCount += 1;
    this.keep(this.errors, row, field, say(wording, this.language, values));
  }

  /** Notes what a rule has refused. Any other error is thrown on. */
  refused(row: number, field: Field, error: unknown): void {
    if (!(error instanceof Refusal)) throw error;
    this.error(row, field, error.kind.wording, error.values);
  }

  warn(
    row: number,
    field: Field,
    wording: Wording,
    values?: WordingValues,
  ): void {
    this.keep(this.warnings, row, field, say(wording, this.language, values));
  }

  refusal(): Refusal {
    const errors = this.errors.toSorted((a, b) => a.row - b.row);
    return new Refusal(
      importRefusals.import_errors,
      { count: this.errorCount },
      {
        errors,
        needs: [...this.needs],
        columns: this.columns,
        unknownBranches: this.unknownBranches,
      },
    );
  }

  refuseIfAny(): void {
    if (this.errorCount > 0) throw this.refusal();
  }

  private keep(
    list: CellRemark[],
    row: number,
    field: Field,
    message: string,
  ): void {
    const column =
      this.columns.find(each => each.field === field)?.heading ??
      say(COLUMNS[field].title, this.language);
    if (list.length < MAX_IMPORT_ERRORS) list.push({ row, column, message });
  }
}
