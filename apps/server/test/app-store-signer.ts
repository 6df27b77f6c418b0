import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from '@peculiar/x509';
import { DAY_MS } from '@tracker/core';
import { NOW } from '@tracker/core/test';
import { SignJWT, type JWTPayload } from 'jose';

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const APPLE_INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1';
const APPLE_LEAF_OID = '1.2.840.113635.100.6.11.1';
const DER_NULL = Uint8Array.of(5, 0);

async function createCertificate(
  subject: string,
  extensions: Extension[],
  issuer?: { subject: string; privateKey: CryptoKey },
) {
  const { publicKey, privateKey } = await crypto.subtle.generateKey(ALGORITHM, true, ['sign', 'verify']);
  const certificate = await X509CertificateGenerator.create({
    subject,
    issuer: issuer?.subject ?? subject,
    notBefore: new Date(NOW - 1000 * DAY_MS),
    notAfter: new Date(NOW + 1000 * DAY_MS),
    signingAlgorithm: ALGORITHM,
    signingKey: issuer?.privateKey ?? privateKey,
    publicKey,
    extensions,
  });
  return { subject, privateKey, base64: certificate.toString('base64') };
}

/** Signs payloads as the App Store does, under a newly generated root certificate. */
export async function createAppStoreSigner() {
  const authorityExtension = new BasicConstraintsExtension(true, undefined, true);
  const root = await createCertificate('CN=Root', [authorityExtension]);
  const intermediate = await createCertificate(
    'CN=Intermediate',
    [authorityExtension, new Extension(APPLE_INTERMEDIATE_OID, false, DER_NULL)],
    root,
  );
  const leaf = await createCertificate(
    'CN=Leaf',
    [new Extension(APPLE_LEAF_OID, false, DER_NULL)],
    intermediate,
  );
  return {
    rootCertificate: root.base64,
    signPayload: (payload: JWTPayload, privateKey = leaf.privateKey) =>
      new SignJWT(payload)
        .setProtectedHeader({ alg: 'ES256', x5c: [leaf.base64, intermediate.base64, root.base64] })
        .sign(privateKey),
  };
}
