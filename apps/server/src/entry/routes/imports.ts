import { importCalls, setupCalls } from '@attendance/contract';
import type { FastifyInstance } from 'fastify';
import { loadCompany } from '../../organisation/company/company';
import { download, route } from '../http/route';
import { XLSX_MIME } from '../../platform/spreadsheets/write';
import { lookupsOf } from '../../workflows/imports/cells';
import { importEmployees } from '../../workflows/imports/service';
import { issueSlips } from '../../workflows/imports/slips';
import { writeTemplate } from '../../workflows/imports/template';
import { requiredFile } from '../../platform/uploads';

export function importRoutes(app: FastifyInstance): void {
  const { db } = app.services;

  route(app, importCalls.employees, ({ caller, files, query, language, now }) =>
    importEmployees(db, caller, requiredFile(files.file), {
      ...query,
      language,
      now,
    }),
  );

  route(app, importCalls.template, async ({ caller, language, now, reply }) => {
    const lookups = lookupsOf(
      await loadCompany(db.read, caller.companyId),
      now,
    );
    const content = await writeTemplate(lookups, language);
    return download(reply, {
      name: language === 'id' ? 'karyawan.xlsx' : 'employees.xlsx',
      mime: XLSX_MIME,
      content,
    });
  });

  route(app, setupCalls.issueSlips, async ({ caller, body }) => ({
    items: await issueSlips(db, caller, body.branchId),
    next: null,
  }));
}
