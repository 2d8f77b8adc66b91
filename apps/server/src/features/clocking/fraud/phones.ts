import type { Instant } from '@attendance/rules';
import { bit } from '../../../platform/schema/columns';
import type { Db } from '../../../platform/database/database';
import { groupBy } from '../../../platform/database/prepared';
import { orNotFound } from '../../../platform/refusal';
import type { PhoneKey } from '../punches/signature';
import { savePhones, storedPhones, type Phone } from './phone-queries';

export interface PhoneUser {
  id: string;
  companyId: string;
  deviceId: string;
}

/** A person's phone, which is stored only once `savePhones` gets it, and all of theirs that are stored. */
export interface Phones {
  phone: Phone;
  known: Phone[];
}

/** In the order given. A person's first phone is trusted. */
export async function phonesOf(
  db: Db,
  companyId: string,
  users: readonly PhoneUser[],
): Promise<Phones[]> {
  const stored = groupBy(
    await storedPhones(db, { companyId, ids: users.map(user => user.id) }),
    phone => phone.employeeId,
  );
  return users.map(({ id, deviceId }) => {
    const known = stored.get(id) ?? [];
    const phone = known.find(one => one.deviceId === deviceId) ?? {
      companyId,
      employeeId: id,
      deviceId,
      trusted: bit(known.length === 0),
      publicKey: null,
      bareKey: null,
      keyHash: null,
      keyTrusted: bit(false),
      trustedBy: null,
      keyTrustedBy: null,
      keyAt: null,
      keyAttested: bit(false),
      keyFaults: null,
      clockedAt: null,
      acceptedHints: null,
    };
    return { phone, known };
  });
}

export async function phoneOf(db: Db, user: PhoneUser): Promise<Phones> {
  return orNotFound((await phonesOf(db, user.companyId, [user]))[0]);
}

/** A person's first key is trusted. A later one means a new phone or a new finger. A known key keeps its standing. */
export async function registerKey(
  tx: Db,
  user: PhoneUser,
  key: PhoneKey,
  now: Instant,
): Promise<void> {
  const { phone, known } = await phoneOf(tx, user);
  const keyTrusted = bit(known.every(one => one.keyHash === null));
  await savePhones(tx, [
    phone.keyHash === key.keyHash
      ? { ...phone, publicKey: key.publicKey }
      : { ...phone, ...key, keyTrusted, keyTrustedBy: null, keyAt: now },
  ]);
}
