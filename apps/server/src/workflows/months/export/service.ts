import { exportFileName, type ExportQuery } from '@attendance/contract';
import type { Instant, Language } from '@attendance/rules';
import {
  companyScope,
  type PayrollCaller,
} from '../../../organisation/accounts/callers';
import { audit } from '../../../organisation/audit/audit';
import { reviseCompany } from '../../../organisation/company/company';
import type { Database } from '../../../platform/database/database';
import { HR, publish } from '../../../organisation/events/publish';
import {
  CSV_MIME,
  XLSX_MIME,
  writeCsv,
  writeXlsx,
  type ExportSheet,
} from '../../../platform/spreadsheets/write';
import { reloadUnchanged, type Period } from '../period';
import { updateApiKey } from '../api-key-queries';
import { updateLock } from '../queries';
import { punchSheet } from './punch-layouts';
import { daysSheet, overtimeSheet, summarySheet } from './sheets';
import {
  loadPayrollMonth,
  payrollItems,
  type PayrollMonth,
} from './payroll-month';

type Wanted = ExportQuery & { language: Language };

interface Content {
  mime: string;
  content: Buffer | string;
}

const csv = async (sheet: Omit<ExportSheet, 'name'>): Promise<Content> => ({
  mime: CSV_MIME,
  content: await writeCsv(sheet),
});

async function render(
  source: PayrollMonth,
  { format, sheet, timeZone, language }: Wanted,
): Promise<Content> {
  if (format === 'odoo' || format === 'frappe')
    return csv(punchSheet(source, format, timeZone));
  if (format === 'csv' && sheet === 'days')
    return csv(daysSheet(source, 'program'));
  const items = await payrollItems(source);
  if (format === 'csv') {
    return csv(
      sheet === 'overtime'
        ? overtimeSheet('program', items)
        : summarySheet(source, 'program', items),
    );
  }
  if (format === 'json')
    return {
      mime: 'application/json; charset=utf-8',
      content: JSON.stringify({ items, next: null }),
    };
  const sheets = [
    summarySheet(source, language, items),
    daysSheet(source, language),
    overtimeSheet(language, items),
  ];
  return { mime: XLSX_MIME, content: await writeXlsx(sheets) };
}

/** A month's file. Only a closed month counts as exported: an open one gives a draft. */
export async function exportMonth(
  db: Database,
  caller: PayrollCaller,
  period: Period,
  wanted: Wanted,
  now: Instant,
): Promise<Content & { name: string }> {
  const { companyId, apiKeyId } = caller;
  const { month } = period;
  const lock = period.lock && { ...period.lock, exportedAt: now };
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
