import type {
  Enrolment,
  FaceToConfirm,
  Page,
  Paging,
} from '@attendance/contract';
import { toIso, type Instant } from '@attendance/rules';
import { audit } from '../../../organisation/audit/audit';
import { HR, publish } from '../../../organisation/events/publish';
import { loadPerson } from '../../../organisation/people/person';
import {
  assertMay,
  type User,
} from '../../../organisation/permissions/permissions';
import type { Db } from '../../../platform/database/database';
import { mapPage } from '../../../platform/database/paging';
import { groupBy } from '../../../platform/database/prepared';
import { namesOf } from '../fraud/names';
import { punchesWithEvidence } from '../fraud/review-queries';
import { changePunches } from '../punches/changes';
import { joinCodes, splitCodes } from '../punches/views';
import { readEnrolment } from './enrolment';
import { faceOf, facesAwaitingHr, saveFace } from './queries';

export async function listFacesToConfirm(
  db: Db,
  companyId: string,
  paging: Paging,
): Promise<Page<FaceToConfirm>> {
  const page = await facesAwaitingHr(db, companyId, paging);
  const named = await namesOf(
    db,
    companyId,
    page.items.flatMap(face => [face.employeeId, face.enrolledBy ?? '']),
  );
  return mapPage(page, face => ({
    employeeId: face.employeeId,
    employeeName: named(face.employeeId).fullName,
    enrolledByName: named(face.enrolledBy ?? '').fullName,
    consentAt: toIso(face.consentAt ?? 0),
    photoRef: face.photoRef ?? '',
  }));
}

/** The selfies that matched this face meanwhile need no review of their own. */
export async function confirmFace(
  tx: Db,
  hr: User,
  id: string,
  now: Instant,
): Promise<Enrolment> {
  const { companyId } = hr;
  const { person, company } = await loadPerson(tx, companyId, id);
  await assertMay(tx, hr, 'face.confirm', person);
  const [face] = await faceOf(tx, { id, companyId });
  if (!face?.awaitsHr) return readEnrolment(tx, person);

  await saveFace(tx, { ...face, awaitsHr: 0 });
  const waiting = (
    await punchesWithEvidence(tx, person, face.consentAt ?? 0)
  ).filter(
    ({ status, workDate }) => status === 'flagged' && !company.lockOn(workDate),
  );
  const byOtherFlags = groupBy(waiting, ({ flags }) =>
    joinCodes(
      splitCodes(flags).filter(flag => flag !== 'enrolment_unconfirmed'),
    ),
  );
  for (const [flags, punches] of byOtherFlags) {
    const status = flags ? 'flagged' : 'valid';
    await changePunches(tx, company, punches, { flags, status }, now);
  }
  await audit(tx, hr, 'face.confirm', id, { name: person.fullName });
  await publish(tx, companyId, 'people', [id, HR], { id });
  return readEnrolment(tx, person);
}
