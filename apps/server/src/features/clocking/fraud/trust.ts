import type { Today } from '@attendance/contract';
import { acceptedWith } from '@attendance/rules';
import type { Db } from '../../../platform/database/database';
import { faceOf, type Face } from '../faces/queries';
import type { PunchRow } from '../punches/queries';
import { joinCodes, splitCodes } from '../punches/views';
import { savePhones, storedPhones, type Phone } from './phone-queries';
import { phoneOf, type PhoneUser, type Phones } from './phones';
import { acceptsOf } from './review-queries';

/** `signing` also asks about the key, which a selfie does not use. */
export function isTrusted(phone: Phone, signing: boolean): boolean {
  const keyFine = !signing || phone.keyHash === null || phone.keyTrusted === 1;
  return phone.trusted === 1 && keyFine;
}

/**
 * Trusts a phone, and its key if that is still `keyHash`: a key made since has been vouched for by nobody.
 * `accept` is the punch whose accept this rests on. Trust that rests on none outlasts any undoing.
 */
function withTrust(
  phone: Phone,
  keyHash: string | null,
  accept: string | null,
): Phone {
  const sameKey = keyHash !== null && keyHash === phone.keyHash;
  return {
    ...phone,
    ...((!phone.trusted || !accept) && { trusted: 1, trustedBy: accept }),
    ...(sameKey &&
      (!phone.keyTrusted || !accept) && {
        keyTrusted: 1,
        keyTrustedBy: accept,
      }),
  };
}

/** What a matching selfie proves, given where and when the face was enrolled. */
export function vouchedFor(
  { phone, known }: Phones,
  face: Face,
  keyHash: string | null,
): Phone {
  if (face.enrolledBy)
    return face.awaitsHr ? phone : withTrust(phone, keyHash, null);
  const enrolledOn = known.find(one => one.deviceId === face.deviceId);
  if (!enrolledOn?.trusted) return phone;
  // Whoever added a finger to this phone must not vouch for it with a face enrolled afterwards.
  const earlier =
    enrolledOn !== phone || (face.consentAt ?? 0) <= (phone.keyAt ?? 0);
  return withTrust(phone, earlier ? keyHash : null, enrolledOn.trustedBy);
}

/** Whoever has the password can enrol their own face on their own phone, and must not pass at a kiosk with it. */
export async function enrolledOnNewPhone(
  db: Db,
  { companyId, employeeId, deviceId }: Face,
): Promise<boolean> {
  if (deviceId === null) return false;
  const phones = await storedPhones(db, { companyId, ids: [employeeId] });
  return !phones.some(one => one.deviceId === deviceId && one.trusted);
}

/** How a phone stands, and whether a selfie could mend that. */
export async function proofOf(
  db: Db,
  user: PhoneUser,
): Promise<Today['proof']> {
  const phones = await phoneOf(db, user);
  const { phone } = phones;
  const [face] = await faceOf(db, { id: user.id, companyId: user.companyId });
  return {
    publicKey: phone.publicKey,
    trusted: isTrusted(phone, true),
    face: face?.state ?? 'none',
    selfieVouches:
      face?.state === 'enrolled' &&
      isTrusted(vouchedFor(phones, face, phone.keyHash), true),
  };
}

/** Brings the phones of people whose punches were just decided in line with the accepts that now stand. */
export async function applyAccepts(
  tx: Db,
  companyId: string,
  decided: readonly PunchRow[],
): Promise<void> {
  const ids = [...new Set(decided.map(punch => punch.employeeId))];
  if (ids.length === 0) return;
  const accepts = await acceptsOf(tx, companyId, ids);
  const undone = (accept: string | null): boolean =>
    accept !== null && !accepts.some(({ id }) => id === accept);
  const phones = (await storedPhones(tx, { companyId, ids })).map(stored => {
    let phone: Phone = {
      ...stored,
      ...(undone(stored.trustedBy) && { trusted: 0, trustedBy: null }),
      ...(undone(stored.keyTrustedBy) && { keyTrusted: 0, keyTrustedBy: null }),
    };
    const accepted = new Set<string>();
    for (const { id, employeeId, deviceId, keyHash, ...found } of accepts) {
      if (employeeId !== phone.employeeId || deviceId !== phone.deviceId)
        continue;
      const flags = splitCodes(found.flags);
      if (flags.includes('new_device')) phone = withTrust(phone, keyHash, id);
      for (const code of acceptedWith(flags, splitCodes(found.hints)))
        accepted.add(code);
    }
    return { ...phone, acceptedHints: joinCodes([...accepted]) };
  });
  await savePhones(tx, phones);
}
