import {
  auditSentences,
  type AuditChange,
  type AuditFilter,
  type AuditLogEntry,
  type Page,
} from '@attendance/contract';
import { toIso } from '@attendance/rules';
import type { Db } from '../../platform/database/database';
import { mapPage } from '../../platform/database/paging';
import type { Row } from '../../platform/schema/tables';
import { loadCompany } from '../company/company';
import { auditPage, namesIn } from './queries';

export function contentOf(
  row: Row<'auditLog'>,
): Pick<AuditLogEntry, 'detail' | 'changes'> & { someIds: string[] } {
  const {
    changes,
    someIds = [],
    ...detail
  } = JSON.parse(row.detail) as {
    changes: AuditChange[];
    someIds?: string[];
  };
  return { detail, changes, someIds };
}

function actionsUnder(action: string): string[] {
  return Object.entries(auditSentences)
    .filter(([noun]) => noun === action)
    .flatMap(([noun, verbs]) =>
      Object.keys(verbs).map(verb => `${noun}.${verb}`),
    )
    .concat(action);
}

function idsIn(changes: AuditChange[]): string[] {
  return changes
    .filter(({ field }) => /Ids?$/.test(field))
    .flatMap(({ from, to }) => [from, to].flat())
    .filter(id => typeof id === 'string');
}

export async function readAuditLog(
  db: Db,
  companyId: string,
  filter: AuditFilter,
): Promise<Page<AuditLogEntry>> {
  const actions = filter.action ? actionsUnder(filter.action) : undefined;
  const page = mapPage(
    await auditPage(db, companyId, filter, actions),
    row => ({
      ...row,
      ...contentOf(row),
    }),
  );
  const ids = page.items.flatMap(({ actorId, subjectId, someIds, changes }) => [
    actorId ?? '',
    subjectId ?? '',
    ...someIds,
    ...idsIn(changes),
  ]);
  const { branches, shifts } = await loadCompany(db, companyId);
  const people = await namesIn(db, 'employees', companyId, ids);
  const terminals = await namesIn(db, 'terminals', companyId, ids);
  const named = (id: string): [string, string][] => {
    const name =
      people.get(id) ??
      terminals.get(id) ??
      (branches.get(id) ?? shifts.get(id))?.name;
    return name ? [[id, name]] : [];
  };
  return mapPage(page, ({ companyId: _, someIds, ...entry }) => ({
    ...entry,
    at: toIso(entry.at),
    actorName: people.get(entry.actorId ?? '') ?? null,
    subjectName: people.get(entry.subjectId ?? '') ?? null,
    employeeNames: someIds.flatMap(id => people.get(id) ?? []),
    names: Object.fromEntries(idsIn(entry.changes).flatMap(named)),
  }));
}
