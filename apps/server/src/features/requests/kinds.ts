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
import { saveKind, storedKinds } from './leave-queries';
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

export function titleOf(
  { type, kindId }: Pick<RequestRow, 'type' | 'kindId'>,
  kinds: readonly LeaveKind[],
): Wording {
  const kind = kinds.find(({ id }) => id === kindId);
  return kind ? kindTitle(kind) : REQUEST_TITLES[type];
}

/** Changes the kind with `id`, or adds one. */
export async function setKind(
  tx: Db,
  actor: Author,
  fields: LeaveKindFields,
  id?: string,
): Promise<LeaveKind> {
  const { companyId } = actor;
  const kinds = await leaveKinds(tx, companyId);
  if (id) orNotFound(kinds.find(kind => kind.id === id));
  else if (kinds.length >= MAX_KINDS)
    throw new Refusal(requestRefusals.too_many_kinds, { limit: MAX_KINDS });
  const kind = {
    ...fields,
    id: id ?? randomUUID(),
    indonesianName: fields.indonesianName ?? null,
  };
  await saveKind(tx, {
    ...kind,
    companyId,
    paid: bit(kind.paid),
    attachmentRequired: bit(kind.attachmentRequired),
    active: bit(kind.active),
  });
  await audit(
    tx,
    actor,
    id ? 'leave_kind.change' : 'leave_kind.create',
    kind.id,
    fields,
  );
  await publish(tx, companyId, 'company', [EVERYONE]);
  return kind;
}
