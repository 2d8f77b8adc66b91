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
      keyAt: null,
      clockedAt: null,
      acceptedHints: null,
    };
    return { phone, known };
  });
}

export async function phoneOf(db: Db, user: PhoneUser): Promise<Phones> {
  return orNotFound((await phonesOf(db, user.companyId, [user]))[0]);
}

/** `signing` also asks about the key, which a selfie does not use. */
export function isTrusted(phone: Phone, signing: boolean): boolean {
  const keyFine = !signing || phone.keyHash === null || phone.keyTrusted === 1;
  return phone.trusted === 1 && keyFine;
}

/** Trusts a phone, and its key if that is still `keyHash`: a key made since has been vouched for by nobody. */
export function withTrust(phone: Phone, keyHash: string | null): Phone {
  const sameKey = keyHash !== null && keyHash === phone.keyHash;
  return { ...phone, trusted: 1, keyTrusted: sameKey ? 1 : phone.keyTrusted };
}

/** A person's first key is trusted. A later one means a new phone or a new finger. */
export async function registerKey(
  tx: Db,
  user: PhoneUser,
  key: PhoneKey,
  now: Instant,
): Promise<Phone> {
  const { phone, known } = await phoneOf(tx, user);
  const first = known.every(one => one.keyHash === null);
  const registered =
    phone.keyHash === key.keyHash
      ? { ...phone, ...key }
      : { ...phone, ...key, keyTrusted: bit(first), keyAt: now };
  await savePhones(tx, [registered]);
  return registered;
}

/** What a matching selfie proves, given the phone and time at which the face was enrolled. */
export function vouchedFor(
  { phone, known }: Phones,
  enrolment: { deviceId: string | null; consentAt: Instant | null },
  keyHash: string | null,
): Phone {
  const enrolledOn = known.find(one => one.deviceId === enrolment.deviceId);
  if (!enrolledOn?.trusted) return phone;
  // Whoever added a finger to this phone must not vouch for it with a face enrolled afterwards.
  const earlier =
    enrolledOn !== phone || (enrolment.consentAt ?? 0) <= (phone.keyAt ?? 0);
  return withTrust(phone, earlier ? keyHash : null);
}
