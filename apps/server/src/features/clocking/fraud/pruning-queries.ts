import type { Db } from '../../../platform/database/database';
import { ofCompany } from '../../../platform/database/prepared';

const ATTEMPTS_AT_ONCE = 50;

/** Deletes some of the attempts before an instant, with what is remembered of their refused photos. */
export async function takeOldAttempts(
  tx: Db,
  companyId: string,
  before: number,
): Promise<{ selfieRef: string | null }[]> {
  const old = tx
    .selectFrom('attempts')
    .select('id')
    .where('companyId', '=', companyId)
    .where('at', '<', before)
    .orderBy('at')
    .limit(ATTEMPTS_AT_ONCE);
  const attempts = await tx
    .deleteFrom('attempts')
    .where('id', 'in', old)
    .returning(['employeeId', 'workDate', 'code', 'selfieRef'])
    .execute();
  for (const { employeeId, workDate, code } of attempts) {
    if (code !== 'face_check') continue;
    await tx
      .deleteFrom('usedPhotos')
      .where('employeeId', '=', employeeId)
      .where('workDate', '=', workDate)
      .where(ofCompany('usedPhotos', companyId))
      .where(({ not, exists, selectFrom }) =>
        not(
          exists(
            selectFrom('punches').select('id').whereRef('id', '=', 'punchId'),
          ),
        ),
      )
      .execute();
  }
  return attempts;
}

/** A trusted phone stays, or its owner's next one would count as their first. */
export async function deleteIdlePhones(
  tx: Db,
  companyId: string,
  before: number,
): Promise<void> {
  await tx
    .deleteFrom('phones')
    .where('companyId', '=', companyId)
    .where('trusted', '=', 0)
    .where(eb =>
      eb.and([
        eb(eb.fn.coalesce('clockedAt', 'keyAt'), '<', before),
        eb(eb.fn.coalesce('keyAt', 'clockedAt'), '<', before),
      ]),
    )
    .execute();
}

/** Two people who still share a phone are listed again by their next punch. */
export async function deleteOldPairs(
  tx: Db,
  companyId: string,
  before: number,
): Promise<void> {
  await tx
    .deleteFrom('pairs')
    .where('companyId', '=', companyId)
    .where('foundAt', '<', before)
    .where('kind', '=', 'device')
    .where('allowed', '=', 0)
    .execute();
}
