import {
  exportFileName,
  type ExportQuery,
  type PayrollItem,
} from '@attendance/contract';
import type { Instant, Language } from '@attendance/rules';
import {
  companyScope,
  type PayrollCaller,
} from '../../../organisation/accounts/callers';
import { audit } from '../../../organisation/audit/audit';
import { reviseCompany } from '../../../organisation/company/company';
import type { Database } from '../../../platform/database/database';
import { HR, publish } from '../../../organisation/events/publish';
import { untilTasksEnd } from '../../../platform/tasks/tasks';
import { reloadUnchanged, type Period } from '../period';
import { updateApiKey } from '../api-key-queries';
import { updateLock } from '../queries';
import { daysSheet } from './days-sheet';
import {
  asCsv,
  asJson,
  asWorkbook,
  type ExportFile,
  type FileContent,
} from './files';
import { punchSheet } from './punch-layouts';
import { overtimeSheet, summarySheet } from './sheets';
import {
  loadPayrollMonth,
  payrollItems,
  type PayrollMonth,
} from './payroll-month';

type Wanted = ExportQuery & { language: Language };

/** The first sheet sets aside what the last one needs, so that the figures are read once. */
function workbookOf(
  source: PayrollMonth,
  language: Language,
): Promise<FileContent> {
  const withOvertime: PayrollItem[] = [];
  async function* items(): AsyncGenerator<PayrollItem[]> {
    for await (const batch of payrollItems(source)) {
      withOvertime.push(...batch.filter(item => item.overtime.length > 0));
      yield batch;
    }
  }
  return asWorkbook([
    summarySheet(source, language, items()),
    daysSheet(source, language),
    overtimeSheet(language, [withOvertime]),
  ]);
}

async function render(
  source: PayrollMonth,
  { format, sheet, timeZone, language }: Wanted,
): Promise<FileContent> {
  if (format === 'odoo' || format === 'frappe')
    return asCsv(punchSheet(source, format, timeZone));
  if (format === 'json') return asJson(payrollItems(source));
  if (format === 'xlsx') return workbookOf(source, language);
  if (sheet === 'days') return asCsv(daysSheet(source, 'program'));
  return asCsv(
    sheet === 'overtime'
      ? overtimeSheet('program', payrollItems(source))
      : summarySheet(source, 'program', payrollItems(source)),
  );
}

/** A month's file. Only a closed month counts as exported: an open one gives a draft. */
export async function exportMonth(
  db: Database,
  caller: PayrollCaller,
  period: Period,
  wanted: Wanted,
  now: Instant,
): Promise<ExportFile> {
  const { companyId, apiKeyId } = caller;
  const { month } = period;
  const lock = period.lock && { ...period.lock, exportedAt: now };
  if (!lock) await untilTasksEnd(db, companyId);
  const file = await render(
    await loadPayrollMonth(db, { ...period, lock }, now),
    wanted,
  );
  await db.write(companyScope(caller), async tx => {
    await reloadUnchanged(tx, period);
    if (lock) {
      await updateLock(tx, lock, { exportedAt: now });
      await reviseCompany(tx, companyId);
      await publish(tx, companyId, 'month', [HR], { month, locked: true });
    }
    const key =
      apiKeyId &&
      (await updateApiKey(tx, companyId, apiKeyId, { lastUsedAt: now }));
    await audit(tx, caller, 'month.export', month, {
      month,
      format: wanted.format,
      draft: !lock,
      apiKey: key && key.name,
    });
  });
  return { ...file, name: exportFileName(month, lock !== undefined, wanted) };
}
