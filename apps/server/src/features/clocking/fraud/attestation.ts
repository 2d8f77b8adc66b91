// Android key attestation: https://source.android.com/docs/security/features/keystore/attestation
import { KEY_FAULTS, type Instant, type KeyFault } from '@attendance/rules';
import {
  AttestationApplicationId,
  NonStandardKeyDescription,
  SecurityLevel,
  VerifiedBootState,
  id_ce_keyDescription,
} from '@peculiar/asn1-android';
import { AsnConvert } from '@peculiar/asn1-schema';
import { Certificate } from '@peculiar/asn1-x509';
import { X509Certificate, hash, type KeyObject } from 'node:crypto';

/** SHA-256 of the public keys of Google's RSA and EC attestation roots. */
const GOOGLE_ROOTS = [
  'feb2ea7551ee316ed4bb443c8293b884dbfdea40b603ee3e4f4a897e4580fbae',
  '3ee44512a1af2beb39c889490c60ea3f82e43f5d5a5532f5ab9419f676cd07ec',
];
const DEFAULT_APP_ID = 'id.hadir.app';
/** Android's values for a key made in the hardware, and for one that no PIN unlocks. */
const GENERATED = 0;
const BIOMETRICS_ONLY = 2;

interface Expected {
  key: KeyObject;
  now: Instant;
  roots?: readonly string[];
}

function descriptionIn({ raw }: X509Certificate): ArrayBuffer | undefined {
  const { extensions } = AsnConvert.parse(raw, Certificate).tbsCertificate;
  return extensions?.find(({ extnID }) => extnID === id_ce_keyDescription)
    ?.extnValue.buffer;
}

/** An attested key can sign a certificate of its own making, so only the leaf may describe a key. */
function signedByRoot(
  chain: X509Certificate[],
  roots: readonly string[],
): boolean {
  const issuers = chain.slice(1);
  const root = issuers
    .at(-1)
    ?.publicKey.export({ type: 'spki', format: 'der' });
  return (
    root !== undefined &&
    roots.includes(hash('sha256', root)) &&
    issuers.every(
      (issuer, index) =>
        chain[index]?.verify(issuer.publicKey) && !descriptionIn(issuer),
    )
  );
}

/** A factory's certificates cannot be renewed, so Google lets them outlive their dates. */
function hasLapsed(chain: X509Certificate[], now: Instant): boolean {
  const fromFactory = chain.at(-2)?.subject.includes('serialNumber=');
  return (
    !fromFactory &&
    chain.slice(1, -1).some(({ validTo }) => Date.parse(validTo) < now)
  );
}

function packagesIn({
  softwareEnforced,
  hardwareEnforced,
}: NonStandardKeyDescription): string[] {
  return [softwareEnforced, hardwareEnforced]
    .flatMap(list => list.findProperty('attestationApplicationId') ?? [])
    .flatMap(id => AsnConvert.parse(id, AttestationApplicationId).packageInfos)
    .map(({ packageName }) =>
      new TextDecoder().decode(packageName.buffer ?? packageName),
    );
}

function faultsIn(
  chain: X509Certificate[],
  { key, now, roots = GOOGLE_ROOTS }: Expected,
): KeyFault[] | undefined {
  const [leaf] = chain;
  const bytes = leaf?.publicKey.equals(key) && descriptionIn(leaf);
  if (!bytes) return ['key_unverified'];
  const description = AsnConvert.parse(bytes, NonStandardKeyDescription);
  const { attestationSecurityLevel, keyMintSecurityLevel, hardwareEnforced } =
    description;
  // Software signs with a root that anyone can download, so nothing else that it says counts.
  if (
    [attestationSecurityLevel, keyMintSecurityLevel].includes(
      SecurityLevel.software,
    )
  )
    return ['key_not_in_hardware'];
  if (!signedByRoot(chain, roots)) return ['key_unverified'];

  const boot = hardwareEnforced.findProperty('rootOfTrust');
  const appId = process.env.ANDROID_APP_ID || DEFAULT_APP_ID;
  const found: Partial<Record<KeyFault, boolean>> = {
    key_not_in_hardware: hardwareEnforced.findProperty('origin') !== GENERATED,
    key_without_biometrics:
      hardwareEnforced.findProperty('userAuthType') !== BIOMETRICS_ONLY,
    wrong_package: !packagesIn(description).includes(appId),
    bootloader_unlocked:
      !boot?.deviceLocked ||
      boot.verifiedBootState !== VerifiedBootState.verified,
  };
  const faults = KEY_FAULTS.filter(fault => found[fault]);
  return faults.length === 0 && hasLapsed(chain, now) ? undefined : faults;
}

/** What a key's certificates (base64 DER, its own first) show to be wrong with it. Undefined if they have lapsed, and so prove nothing. */
export function attestedFaults(
  certificates: readonly string[],
  expected: Expected,
): KeyFault[] | undefined {
  try {
    const chain = certificates.map(
      der => new X509Certificate(Buffer.from(der, 'base64')),
    );
    return faultsIn(chain, expected);
  } catch {
    return ['key_unverified'];
  }
}
