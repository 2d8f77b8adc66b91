import { requestRefusals, type RequestPeriod } from '@attendance/contract';
import {
  sends,
  stepsAhead,
  type ChainStep,
  type Instant,
} from '@attendance/rules';
import { loadCompany } from '../../organisation/company/company';
import { may, type User } from '../../organisation/permissions/permissions';
import type { Db } from '../../platform/database/database';
import { Refusal, forbidden } from '../../platform/refusal';
import { Chains, type Chained } from './chains';
import { assess, attachmentDemand, daysAskedFor } from './checks';
import { columnsOf } from './columns';
import { Dossier } from './dossier';
import type { RequestRow } from './queries';
import { NOT_WAITING, waitingAt } from './waiting';

/** A request that its owner sends, or that a manager or HR enters for them. A preview has no reason yet. */
export interface Submission {
  id: string;
  employeeId: string;
  fields: RequestPeriod & { reason?: string; attachmentRef?: string | null };
  entry?: { id: string; size: number };
  /** The pending request that an edit takes the place of. */
  replaces?: RequestRow;
}

/** A submission that has passed every check but that of its attachment. */
export interface Draft {
  row: RequestRow;
  /** The level that its author passes by entering it. */
  passed: ChainStep | undefined;
  /** The levels that are left. With none, it is approved at once. */
  steps: ChainStep[];
  attachmentDemand: Refusal | undefined;
}

export interface Drafted {
  chains: Chains;
  dossier: Dossier;
  drafts: Draft[];
  refused: { employeeId: string; refusal: Refusal }[];
}

function chainedOf(
  author: User,
  { id, employeeId, fields, replaces }: Submission,
): Chained {
  return {
    id,
    employeeId,
    revision: (replaces?.revision ?? 0) + 1,
    reassigned: replaces?.reassigned ?? null,
    colleagueId: sends(fields, 'colleague') ? fields.colleagueId : null,
    enteredBy: author.id === employeeId ? null : author.id,
    revokedBy: null,
  };
}

function chainOf(
  chains: Chains,
  author: User,
  request: Chained,
): Pick<Draft, 'passed' | 'steps'> {
  const { id: approverId } = author;
  const owner = chains.person(request.employeeId);
  const forOthers = ![owner.id, request.colleagueId].includes(approverId);
  if (forOthers && may(author, 'request.oversee', owner))
    return {
      passed: { level: 1, seat: 'hr', approverId, deciderIds: [approverId] },
      steps: [],
    };
  const progress = { ...chains.progressOf(request), decided: [] };
  const whole = stepsAhead(chains.organisation, progress);
  if (whole.some(({ deciderIds }) => deciderIds.length === 0))
    throw new Refusal(requestRefusals.no_approver);
  const own = whole.find(({ deciderIds }) => deciderIds.includes(approverId));
  if (!own) return { passed: undefined, steps: whole };
  const decided = [{ seat: own.seat, approverId }];
  return {
    passed: { ...own, level: 1 },
    steps:
      whole.length > 1
        ? stepsAhead(chains.organisation, { ...progress, decided })
        : [],
  };
}

async function draftOf(
  { chains, dossier }: Drafted,
  author: User,
  submission: Submission,
): Promise<Draft> {
  const { now } = dossier;
  const { companyId } = author;
  const { fields, entry, replaces } = submission;
  const person = chains.person(submission.employeeId);
  const asked = Object.assign(
    chainedOf(author, submission),
    columnsOf(dossier, person, fields),
  );
  await assess(dossier, person, asked, 'sending');
  const chain = chainOf(chains, author, asked);
  const [waiting] = chain.steps;
  const row: RequestRow = {
    companyId,
    status: waiting ? 'pending' : 'approved',
    days: daysAskedFor(dossier, person, asked),
    reason: fields.reason ?? '',
    attachmentRef: fields.attachmentRef ?? null,
    entryId: entry?.id ?? null,
    entrySize: entry?.size ?? null,
    createdAt: replaces?.createdAt ?? now,
    askedAt: now,
    askedFrom: null,
    askedTo: null,
    givenBack: null,
    endedWith: null,
    cancelledBy: null,
    revokedAt: null,
    revokeReason: null,
    ...asked,
    ...(waiting
      ? { waitingSince: now, ...waitingAt(companyId, waiting) }
      : NOT_WAITING),
  };
  return {
    ...chain,
    row,
    attachmentDemand: attachmentDemand(dossier, person, asked),
  };
}

/** Checks some dozens of submissions, each beside the ones before it, and stores nothing. */
export async function draftRequests(
  db: Db,
  author: User,
  submissions: readonly Submission[],
  now: Instant,
): Promise<Drafted> {
  const company = await loadCompany(db, author.companyId);
  const chains = await Chains.load(
    db,
    company,
    submissions.map(submission => chainedOf(author, submission)),
    now,
  );
  const wishes = submissions.map(({ employeeId, fields: period }) => {
    const person = chains.person(employeeId);
    if (person.id !== author.id && !may(author, 'request.enter', person))
      throw forbidden();
    return { person, period };
  });
  const dossier = await Dossier.load(db, company, wishes, now);

  const drafted: Drafted = { chains, dossier, drafts: [], refused: [] };
  for (const submission of submissions) {
    try {
      const draft = await draftOf(drafted, author, submission);
      drafted.drafts.push(draft);
      dossier.add(draft.row);
    } catch (refusal) {
      if (!(refusal instanceof Refusal)) throw refusal;
      drafted.refused.push({ employeeId: submission.employeeId, refusal });
    }
  }
  return drafted;
}

/** A refusal that says whose request it is about. */
export function naming(
  chains: Chains,
  { employeeId, refusal }: Drafted['refused'][number],
): Refusal {
  const { kind, values, extra } = refusal;
  const [en, id] = kind.wording;
  return new Refusal(
    { ...kind, wording: [`{{owner}}: ${en}`, `{{owner}}: ${id}`] },
    { ...values, owner: chains.person(employeeId).fullName },
    { ...extra, employeeId },
  );
}

/** Throws the first refusal, or the first demand for an attachment that is not met. */
export function assertAccepted(
  author: User,
  { chains, drafts, refused }: Drafted,
): void {
  const [first] = [
    ...refused,
    ...drafts.flatMap(({ row, attachmentDemand: refusal }) =>
      refusal && !row.attachmentRef
        ? { employeeId: row.employeeId, refusal }
        : [],
    ),
  ];
  if (!first) return;
  const ownAlone =
    first.employeeId === author.id && drafts.length + refused.length === 1;
  throw ownAlone ? first.refusal : naming(chains, first);
}
