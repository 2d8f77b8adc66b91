// Certificate chains in the form that Android's key store gives them, under a root of our own.
import {
  AttestationApplicationId,
  AttestationPackageInfo,
  AuthorizationList,
  KeyDescription,
  RootOfTrust,
  id_ce_keyDescription,
} from '@peculiar/asn1-android';
import { AsnConvert, OctetString } from '@peculiar/asn1-schema';
import {
  AlgorithmIdentifier,
  AttributeTypeAndValue,
  AttributeValue,
  Certificate,
  Extension,
  Extensions,
  Name,
  RelativeDistinguishedName,
  SubjectPublicKeyInfo,
  TBSCertificate,
  Validity,
} from '@peculiar/asn1-x509';
import { generateKeyPairSync, hash, sign } from 'node:crypto';

const ECDSA_SHA256 = new AlgorithmIdentifier({
  algorithm: '1.2.840.10045.4.3.2',
});
const [COMMON_NAME, SERIAL_NUMBER] = ['2.5.4.3', '2.5.4.5'];

export const newPair = () => generateKeyPairSync('ec', { namedCurve: 'P-256' });
const spkiOf = key => key.export({ type: 'spki', format: 'der' });
const octets = value => new OctetString(AsnConvert.serialize(value));

const root = newPair();
export const TEST_ROOTS = [hash('sha256', spkiOf(root.publicKey))];

export function describeKey({
  level = 1,
  locked = true,
  boot = 0,
  auth = 2,
  origin = 0,
  app = 'id.hadir.app',
} = {}) {
  const packageName = new OctetString(new TextEncoder().encode(app));
  return new KeyDescription({
    attestationSecurityLevel: level,
    keymasterSecurityLevel: level,
    softwareEnforced: new AuthorizationList({
      attestationApplicationId: octets(
        new AttestationApplicationId({
          packageInfos: [
            new AttestationPackageInfo({ packageName, version: 1 }),
          ],
          signatureDigests: [new OctetString(32)],
        }),
      ),
    }),
    teeEnforced: new AuthorizationList({
      origin,
      userAuthType: auth,
      rootOfTrust: new RootOfTrust({
        deviceLocked: locked,
        verifiedBootState: boot,
      }),
    }),
  });
}

export function certify(
  publicKey,
  issuer,
  { description = undefined, factory = false, until = '2040-01-01' } = {},
) {
  const name = new Name([
    new RelativeDistinguishedName([
      new AttributeTypeAndValue({
        type: factory ? SERIAL_NUMBER : COMMON_NAME,
        value: new AttributeValue({ printableString: 'test' }),
      }),
    ]),
  ]);
  const tbsCertificate = new TBSCertificate({
    version: 2,
    serialNumber: Uint8Array.of(1).buffer,
    signature: ECDSA_SHA256,
    issuer: name,
    subject: name,
    validity: new Validity({
      notBefore: new Date(0),
      notAfter: new Date(until),
    }),
    subjectPublicKeyInfo: AsnConvert.parse(
      spkiOf(publicKey),
      SubjectPublicKeyInfo,
    ),
    extensions:
      description &&
      new Extensions([
        new Extension({
          extnID: id_ce_keyDescription,
          extnValue: octets(description),
        }),
      ]),
  });
  const signature = sign(
    'sha256',
    Buffer.from(AsnConvert.serialize(tbsCertificate)),
    issuer.privateKey,
  );
  const certificate = new Certificate({
    tbsCertificate,
    signatureAlgorithm: ECDSA_SHA256,
    signatureValue: Uint8Array.from(signature).buffer,
  });
  return Buffer.from(AsnConvert.serialize(certificate)).toString('base64');
}

/** The key's own certificate, the phone's, and the root's. */
export function attest(
  publicKey,
  { factory = false, until = undefined, ...facts } = {},
) {
  const phone = newPair();
  return [
    certify(publicKey, phone, { description: describeKey(facts) }),
    certify(phone.publicKey, root, { factory, until }),
    certify(root.publicKey, root),
  ];
}
