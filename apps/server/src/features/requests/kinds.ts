import {
  REQUEST_TITLES,
  kindTitle,
  requestRefusals,
  type LeaveKind,
  type LeaveKindFields,
  type Wording,
} from '@attendance/contract';
import { randomUUID } from 'node:crypto';
import { audit, type Author } from '../../organisation/audit/audit';
import { bit } from '../../platform/schema/columns';
import type { Db } from '../../platform/database/database';
import { EVERYONE, publish } from '../../organisation/events/publish';
import { Refusal, orNotFound } from '../../platform/refusal';
import { idInUse } from '../../platform/repeats';
import { saveKind, storedKinds } from './kind-queries';
import type { RequestRow } from './queries';

const MAX_KINDS = 100;

function standard(
  id: string,
  [name, indonesianName]: Wording,
  maxDays: number | null,
  other: Partial<LeaveKind> = {},
): LeaveKind {
  return {
    id,
    name,
    indonesianName,
    maxDays,
    paid: true,
    attachmentRequired: false,
    active: true,
    ...other,
  };
}

/** Every company starts with Indonesia's statutory kinds, and unpaid leave. */
const STANDARD_KINDS = [
  standard('wedding', ['Own wedding', 'Cuti menikah'], 3),
  standard('child_wedding', ["Child's wedding", 'Menikahkan anak'], 2),
  standard(
    'child_rite',
    ["Child's circumcision or baptism", 'Khitanan atau baptis anak'],
    2,
  ),
  standard('maternity', ['Maternity', 'Cuti melahirkan'], null, {
    attachmentRequired: true,
  }),
  standard('miscarriage', ['Miscarriage', 'Istirahat keguguran'], null, {
    attachmentRequired: true,
  }),
  standard(
    'paternity',
    ["Wife's childbirth or miscarriage", 'Istri melahirkan atau keguguran'],
    5,
  ),
  standard('menstrual', ['Menstrual leave', 'Cuti haid'], 2),
  standard('bereavement', ['Bereavement', 'Cuti duka'], 2),
  standard(
    'duty',
    ['Religious or state duty', 'Ibadah atau tugas negara'],
    null,
  ),
  standard('unpaid', ['Unpaid leave', 'Cuti tidak dibayar'], null, {
    paid: false,
  }),
];

/** The company's kinds of `other` leave, those no longer offered included. */
export async function leaveKinds(
  db: Db,
  companyId: string,
): Promise<LeaveKind[]> {
  const kinds = new Map(STANDARD_KINDS.map(kind => [kind.id, kind]));
  for (const { companyId: _, ...row } of await storedKinds(db, { companyId })) {
    kinds.set(row.id, {
      ...row,
      paid: row.paid === 1,
      attachmentRequired: row.attachmentRequired === 1,
      active: row.active === 1,
    });
  }
  return [...kinds.values()];
}

/** The kinds, read only if one of the requests names any. */
export async function kindsNamedBy(
  db: Db,
  companyId: string,
  rows: readonly RequestRow[],
): Promise<LeaveKind[]> {
  return rows.some(row => row.kindId) ? leaveKinds(db, companyId) : [];
}

export function titleOf(
  {
    type,
    kindId,
    withdrawsType,
  }: Pick<RequestRow, 'type' | 'kindId'> & Partial<RequestRow>,
  kinds: readonly LeaveKind[],
): Wording {
  const kind = kinds.find(({ id }) => id === kindId);
  const title = kind ? kindTitle(kind) : REQUEST_TITLES[withdrawsType ?? type];
  const [en, id] = REQUEST_TITLES[type];
  return withdrawsType ? [`${en}: ${title[0]}`, `${id}: ${title[1]}`] : title;
}

async function storeKind(
  tx: Db,
  author: Author,
  id: string,
  fields: LeaveKindFields,
  before?: LeaveKind,
): Promise<LeaveKind> {
  const { companyId } = author;
  const after = { ...fields, indonesianName: fields.indonesianName ?? null };
  await saveKind(tx, {
    ...after,
    id,
    companyId,
    paid: bit(after.paid),
    attachmentRequired: bit(after.attachmentRequired),
    active: bit(after.active),
  });
  const action = before ? 'leave_kind.change' : 'leave_kind.create';
  await audit(tx, author, action, id, { name: after.name }, { before, after });
  await publish(tx, companyId, 'company', [EVERYONE]);
  return { ...after, id };
}

/** The same id again gives the stored kind. */
export async function addKind(
  tx: Db,
  author: Author,
  { id = randomUUID(), ...fields }: LeaveKindFields & { id?: string },
): Promise<{ kind: LeaveKind; created: boolean }> {
  const kinds = await leaveKinds(tx, author.companyId);
  const stored = kinds.find(kind => kind.id === id);
  if (stored) return { kind: stored, created: false };
  // A day names its leave by the kind's id, or else by the type.
  if (id in REQUEST_TITLES) throw idInUse();
  if (kinds.length >= MAX_KINDS)
    throw new Refusal(requestRefusals.too_many_kinds, { limit: MAX_KINDS });
  return { kind: await storeKind(tx, author, id, fields), created: true };
}

export async function changeKind(
  tx: Db,
  author: Author,
  id: string,
  fields: LeaveKindFields,
): Promise<LeaveKind> {
  const kinds = await leaveKinds(tx, author.companyId);
  const before = orNotFound(kinds.find(kind => kind.id === id));
  return storeKind(tx, author, id, fields, before);
}
