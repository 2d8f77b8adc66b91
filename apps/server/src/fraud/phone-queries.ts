import type { SameSpot } from '@attendance/rules';
import type { Db } from '../database/database';
import { inserter, ofCompany, prepared } from '../database/prepared';
import type { Row } from '../database/tables';

export type Phone = Row<'phones'>;

export const phonesOf = prepared(
  (db, { id, companyId }: { id: string; companyId: string }) =>
    db
      .selectFrom('phones')
      .selectAll()
      .where('employeeId', '=', id)
      .where(ofCompany('phones', companyId)),
);

const CHANGING = [
  'trusted',
  'publicKey',
  'bareKey',
  'keyHash',
  'keyTrusted',
  'keyAt',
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
