import {
  reportFileName,
  type BranchTotals,
  type ReportFormat,
  type ReportRow,
} from '@attendance/contract';
import { DAY_FIGURES, type DateRange, type Language } from '@attendance/rules';
import { ownScope, type Caller } from '../../../organisation/accounts/callers';
import { audit } from '../../../organisation/audit/audit';
import type { Company } from '../../../organisation/company/company';
import type { Database } from '../../../platform/database/database';
import { reportBranches } from '../report';
import { BRANCH, EMPLOYEE_ID, WHO, figureField, sheetOf } from './fields';
import { asCsv, asWorkbook, type ExportFile } from './files';

export async function exportReport(
  db: Database,
  caller: Caller,
  company: Company,
  rows: ReportRow[],
  {
    from,
    to,
    format,
    language,
  }: DateRange & { format: ReportFormat; language: Language },
): Promise<ExportFile> {
  const reader = format === 'csv' ? 'program' : language;
  const figures = DAY_FIGURES.map(figureField);
  const people = sheetOf<ReportRow>(
    reader,
    ['People', 'Karyawan'],
    [...WHO, BRANCH, ...figures, EMPLOYEE_ID],
    [rows],
  );
  const branches = sheetOf<BranchTotals>(
    reader,
    ['Branches', 'Cabang'],
    [BRANCH, ...figures],
    [reportBranches(company, rows)],
  );
  const file = await (format === 'csv'
    ? asCsv(people)
    : asWorkbook([people, branches]));
  await db.write(ownScope(caller), tx =>
    audit(tx, caller, 'month.report', null, { from, to, format }),
  );
  return { ...file, name: reportFileName({ from, to }, format) };
}
