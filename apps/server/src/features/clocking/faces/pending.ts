import { ownScope } from '../../../organisation/accounts/callers';
import { loadCompany } from '../../../organisation/company/company';
import type { Db } from '../../../platform/database/database';
import { signalIn } from '../fraud/evidence';
import { savePhones } from '../fraud/phone-queries';
import { phoneOf } from '../fraud/phones';
import { isTrusted, vouchedFor } from '../fraud/trust';
import { changePunches, tellOwners } from '../punches/changes';
import { evidenceOf, updateEvidence } from '../fraud/review-queries';
import { enqueue } from '../../../platform/jobs/jobs';
import { punchesWithIds } from '../punches/queries';
import { joinCodes, splitCodes } from '../punches/views';
import type { Services } from '../../../platform/services';
import type { FacePool } from './engine/pool';
import { faceOf, setPrints } from './queries';
import { judge, takesSelfies, type Verdict } from './verdict';
import type { JobPayloads } from '../../../platform/jobs/kinds';

type PendingSelfie = JobPayloads['check-selfie'];

export function checkFaceLater(tx: Db, payload: PendingSelfie): Promise<void> {
  return enqueue(tx, {
    id: `check-selfie:${payload.punchId}`,
    kind: 'check-selfie',
    payload,
  });
}

/** Undefined once HR, a month close or an earlier run has settled the punch. */
async function stillPending(db: Db, { owner, punchId }: PendingSelfie) {
  const [punch] = await punchesWithIds(db, { ids: [punchId] });
  const flags = splitCodes(punch?.flags);
  if (punch?.status !== 'flagged' || !flags.includes('face_pending'))
    return undefined;
  return {
    punch,
    flags: flags.filter(flag => flag !== 'face_pending'),
    evidence: (await evidenceOf(db, owner.companyId, [punchId])).get(punchId),
    face: (await faceOf(db, owner))[0],
    company: await loadCompany(db, owner.companyId),
  };
}

async function applyVerdict(
  tx: Db,
  pending: PendingSelfie,
  verdict: Verdict | undefined,
): Promise<void> {
  const state = await stillPending(tx, pending);
  if (!state) return;
  const { punch, evidence, face, company } = state;
  let { flags } = state;
  if (verdict?.matched && face && punch.source === 'app') {
    const phones = await phoneOf(tx, {
      ...pending.owner,
      deviceId: punch.deviceId,
    });
    const phone = vouchedFor(phones, face, evidence?.keyHash ?? null);
    await savePhones(tx, [phone]);
    if (isTrusted(phone, false))
      flags = flags.filter(flag => flag !== 'new_device');
  }
  if (!verdict || verdict.fault) {
    flags.push('face_check');
    await tellOwners(tx, company, [punch], 'selfie_failed');
  }
  if (verdict && punch.selfieRef && takesSelfies(face)) {
    await setPrints(tx, company.id, [punch.selfieRef], verdict.print);
  }
  await updateEvidence(tx, company.id, [punch.id], {
    signal: signalIn(flags),
    faceFault: verdict?.fault ?? null,
  });
  await changePunches(
    tx,
    company,
    [punch],
    { status: flags.length > 0 ? 'flagged' : 'valid', flags: joinCodes(flags) },
    Date.now(),
  );
}

/** Gives a selfie the verdict that did not come in time. If its face or photos have been erased since, HR decides. */
export async function checkPendingSelfie(
  { db, files }: Services,
  pool: FacePool,
  pending: PendingSelfie,
): Promise<void> {
  const state = await stillPending(db.read, pending);
  if (!state) return;
  const { punch, evidence, face, company } = state;
  const comparable = takesSelfies(face) || state.flags.includes('no_template');
  const verdict =
    comparable && punch.selfieRef && evidence?.turnedRef
      ? await judge(db.read, pool, {
          owner: pending.owner,
          branchId: punch.branchId ?? '',
          face,
          front: await files.get(punch.selfieRef),
          turned: await files.get(evidence.turnedRef),
          turn: pending.turn,
          matchDistance: company.settings.faceMatchDistance,
        })
      : undefined;
  await db.write(ownScope(pending.owner), tx =>
    applyVerdict(tx, pending, verdict),
  );
}
