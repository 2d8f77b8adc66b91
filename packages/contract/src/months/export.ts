import { OVERTIME_DAY_TYPES } from '@attendance/rules';
import { z } from 'zod';
import { endpoints } from '../core/endpoint';
import { DateText, TimeZone } from '../core/fields';
import { Figures } from '../days';
import { MonthSummary } from '../summary';
import { ByMonth } from './close';

/** `odoo` and `frappe` are CSV files of punches, in the layouts that those two import. */
export const ExportFormat = z.enum(['xlsx', 'csv', 'json', 'odoo', 'frappe']);
export type ExportFormat = z.output<typeof ExportFormat>;

export function isPunchLayout(format?: ExportFormat): boolean {
  return format === 'odoo' || format === 'frappe';
}

export const ExportSheet = z.enum(['summary', 'days', 'overtime']);
export type ExportSheet = z.output<typeof ExportSheet>;

export const ExportQuery = z.object({
  format: ExportFormat.default('xlsx'),
  /** Which of the workbook's sheets a `csv` holds. */
  sheet: ExportSheet.default('summary'),
  /** The one zone in which `odoo` and `frappe` times are written. */
  timeZone: TimeZone.default('Asia/Jakarta'),
});
export type ExportQuery = z.output<typeof ExportQuery>;

export const OvertimeLine = z.object({
  date: DateText,
  dayType: z.enum(OVERTIME_DAY_TYPES),
  minutes: z.number(),
  hours: z.number(),
  weightedHours: z.number(),
  overLegalLimit: z.boolean(),
});
export type OvertimeLine = z.output<typeof OvertimeLine>;

/** One item of the `json` export. */
export const PayrollItem = MonthSummary.extend({
  employeeNumber: z.string().nullable(),
  fullName: z.string(),
  nationalId: z.string().nullable(),
  branchName: z.string().nullable(),
  department: z.string().nullable(),
  ...Figures.shape,
  paidLeaveDays: z.number(),
  unpaidLeaveDays: z.number(),
  leave: z.array(
    z.object({
      kind: z.string(),
      name: z.string(),
      paid: z.boolean(),
      days: z.number(),
    }),
  ),
  workdayOvertimeHours: z.number(),
  restDayOvertimeHours: z.number(),
  weightedOvertimeHours: z.number(),
  overtime: z.array(OvertimeLine),
});
export type PayrollItem = z.output<typeof PayrollItem>;

export function exportFileName(
  month: string,
  locked: boolean,
  { format, sheet }: Pick<z.input<typeof ExportQuery>, 'format' | 'sheet'>,
): string {
  const punches = isPunchLayout(format);
  const parts = [
    'attendance',
    month,
    punches && format,
    format === 'csv' && sheet !== 'summary' && sheet,
    !locked && 'draft',
  ];
  return `${parts.filter(Boolean).join('-')}.${punches ? 'csv' : (format ?? 'xlsx')}`;
}

export const exportCalls = endpoints({
  download: {
    method: 'GET',
    path: '/admin/months/:month/export',
    summary: "A month's figures for payroll. An open month gives a draft.",
    access: 'payroll',
    params: ByMonth,
    query: ExportQuery,
    download: true,
  },
});
