import type { SameSpot } from '@attendance/rules';
import type { Db } from '../../../platform/database/database';
import {
  inserter,
  ofCompany,
  prepared,
} from '../../../platform/database/prepared';
import type { Row } from '../../../platform/schema/tables';

export type Phone = Row<'phones'>;

interface People {
  companyId: string;
  ids: string[];
}

export const storedPhones = prepared((db, { companyId, ids }: People) =>
  db
    .selectFrom('phones')
    .selectAll()
    .where('employeeId', 'in', ids)
    .where(ofCompany('phones', companyId)),
);

const CHANGING = [
  'trusted',
  'publicKey',
  'bareKey',
  'keyHash',
  'keyTrusted',
  'trustedBy',
  'keyTrustedBy',
  'keyAt',
  'keyAttested',
  'keyFaults',
  'clockedAt',
  'acceptedHints',
] as const;

export const savePhones = inserter('phones', insert =>
  insert.onConflict(conflict =>
    conflict
      .columns(['employeeId', 'deviceId'])
      .doUpdateSet(eb =>
        Object.fromEntries(
          CHANGING.map(column => [column, eb.ref(`excluded.${column}`)]),
        ),
      ),
  ),
);

/** Stores phones that are new, and of the others only `clockedAt`, which no index holds. */
export const savePhoneUse = inserter('phones', insert =>
  insert.onConflict(conflict =>
    conflict
      .columns(['employeeId', 'deviceId'])
      .doUpdateSet(eb => ({ clockedAt: eb.ref('excluded.clockedAt') })),
  ),
);

/** The few of these people for whom `othersOnPhone` can find anyone. */
export const possibleSharers = prepared((db, { companyId, ids }: People) =>
  db
    .selectFrom('phones')
    .select('employeeId')
    .where('employeeId', 'in', ids)
    .where(ofCompany('phones', companyId))
    .where(eb =>
      eb.or(
        (['deviceId', 'keyHash'] as const).map(column =>
          eb.exists(
            eb
              .selectFrom('phones as other')
              .select('other.employeeId')
              .whereRef(`other.${column}`, '=', `phones.${column}`)
              .whereRef('other.employeeId', '!=', 'phones.employeeId'),
          ),
        ),
      ),
    ),
);

/** Who else has clocked lately with this phone or key. */
export const othersOnPhone = prepared(
  (
    db,
    phone: {
      companyId: string;
      employeeId: string;
      deviceId: string;
      keyHash: string;
      since: number;
    },
  ) =>
    db
      .selectFrom('phones')
      .select('employeeId')
      .where(eb =>
        eb.or([
          eb('deviceId', '=', phone.deviceId),
          eb('keyHash', '=', phone.keyHash),
        ]),
      )
      .where('employeeId', '!=', phone.employeeId)
      .where('clockedAt', '>', phone.since)
      .where(ofCompany('phones', phone.companyId))
      .limit(20),
);

export const punchesAtSpot: (
  db: Db,
  spot: { companyId: string; lat: number; lng: number; since: number },
) => Promise<SameSpot[]> = prepared((db, spot) =>
  db
    .selectFrom('punches')
    .select(['employeeId', 'workDate'])
    .where('lat', '=', spot.lat)
    .where('lng', '=', spot.lng)
    .where('companyId', '=', spot.companyId)
    .where('at', '>', spot.since)
    .orderBy('at', 'desc')
    .limit(30),
);
