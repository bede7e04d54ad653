import 'core-js/full/reflect/index.js';
import {
  BasicConstraintsExtension,
  Extension,
  X509CertificateGenerator,
} from '@peculiar/x509';
import { CompactSign } from 'jose';

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
// Apple's root and intermediate use P-384, and only its leaf uses P-256.
const AUTHORITY_ALGORITHM = {
  name: 'ECDSA',
  namedCurve: 'P-384',
  hash: 'SHA-384',
};
const DER_NULL = new Uint8Array([5, 0]);

async function issueCertificate({
  name,
  issuer,
  isAuthority,
  markerOid,
  notAfter = new Date('2100-01-01'),
}) {
  const keys = await crypto.subtle.generateKey(
    isAuthority ? AUTHORITY_ALGORITHM : ALGORITHM,
    true,
    ['sign', 'verify'],
  );
  const certificate = await X509CertificateGenerator.create({
    subject: `CN=${name}`,
    issuer: issuer?.certificate.subject ?? `CN=${name}`,
    notBefore: new Date('2020-01-01'),
    notAfter,
    publicKey: keys.publicKey,
    signingKey: issuer?.privateKey ?? keys.privateKey,
    signingAlgorithm: AUTHORITY_ALGORITHM,
    extensions: [
      new BasicConstraintsExtension(isAuthority),
      ...(markerOid ? [new Extension(markerOid, false, DER_NULL)] : []),
    ],
  });
  return { certificate, privateKey: keys.privateKey };
}

/** Creates a chain shaped like the App Store's, with `overrides.leaf` and `overrides.intermediate` applied. */
export async function createCertificateChain(overrides = {}) {
  const root = await issueCertificate({ name: 'Test Root', isAuthority: true });
  const intermediate = await issueCertificate({
    name: 'Test Intermediate',
    issuer: root,
    isAuthority: true,
    markerOid: '1.2.840.113635.100.6.2.1',
    ...overrides.intermediate,
  });
  const leaf = await issueCertificate({
    name: 'Test Receipt Signing',
    issuer: intermediate,
    isAuthority: false,
    markerOid: '1.2.840.113635.100.6.11.1',
    ...overrides.leaf,
  });
  const x5c = [leaf, intermediate, root].map(({ certificate }) =>
    certificate.toString('base64'),
  );
  return {
    rootCertificate: x5c[2],
    signPayload: (payload: object) =>
      new CompactSign(new Uint8Array(Buffer.from(JSON.stringify(payload))))
        .setProtectedHeader({ alg: 'ES256', x5c })
        .sign(leaf.privateKey),
  };
}
