import { DAY } from '@attendance/rules';
import { z } from 'zod';
import { endpoints } from '../core/endpoint';
import { DateText, Id, Paging, pageOf, saying } from '../core/fields';
import { Figures } from '../days';
import { ListedEmployee } from '../roster';
import { BranchTotals } from './recap';

const MOST_REPORTED_DAYS = 3 * 366;

/** What a report ranks people by, the most first. */
export const ReportFigure = z.enum([
  'lateMinutes',
  'absentDays',
  'overtimeHours',
]);
export type ReportFigure = z.output<typeof ReportFigure>;

export const ReportScope = z
  .object({
    from: DateText,
    to: DateText,
    branchId: Id.optional(),
    by: ReportFigure.default('lateMinutes'),
  })
  .refine(
    ({ from, to }) => from <= to,
    saying(
      [
        'The last date is before the first',
        'Tanggal terakhir mendahului tanggal pertama',
      ],
      ['to'],
    ),
  )
  .refine(
    ({ from, to }) =>
      !(Date.parse(to) - Date.parse(from) >= MOST_REPORTED_DAYS * DAY),
    saying(
      [
        'A report covers three years at most',
        'Satu laporan paling lama tiga tahun',
      ],
      ['to'],
    ),
  );
export type ReportScope = z.output<typeof ReportScope>;

/** Someone who moved has a row for each branch. */
export const ReportRow = ListedEmployee.extend({
  ...Figures.shape,
  branchId: z.string(),
});
export type ReportRow = z.output<typeof ReportRow>;

export const Report = pageOf(ReportRow).extend({
  totals: Figures,
  branches: z.array(BranchTotals),
});
export type Report = z.output<typeof Report>;

export const ReportFormat = z.enum(['xlsx', 'csv']);
export type ReportFormat = z.output<typeof ReportFormat>;

export function reportFileName(
  { from, to }: Pick<ReportScope, 'from' | 'to'>,
  format: ReportFormat,
): string {
  return `attendance-${from}-to-${to}.${format}`;
}

export const reportCalls = endpoints({
  read: {
    method: 'GET',
    path: '/team/report',
    summary:
      'The figures of a range of dates by person and by branch, over the people whom the caller may see',
    access: 'approver',
    query: ReportScope.safeExtend(Paging.shape),
    response: Report,
    topics: ['month'],
  },
  download: {
    method: 'GET',
    path: '/team/report/export',
    summary: 'The same report as a file',
    access: 'approver',
    query: ReportScope.safeExtend({ format: ReportFormat.default('xlsx') }),
    download: true,
  },
});
