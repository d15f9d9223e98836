import 'reflect-metadata';
import {
  BasicConstraintsExtension,
  Extension,
  X509CertificateGenerator,
  type X509Certificate,
} from '@peculiar/x509';

const KEY_ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const APPLE_INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1';
const APPLE_LEAF_OID = '1.2.840.113635.100.6.11.1';
const DER_NULL = new Uint8Array([5, 0]);

interface Identity {
  certificate: X509Certificate;
  privateKey: CryptoKey;
}

async function issueCertificate(
  commonName: string,
  extensions: Extension[],
  issuer?: Identity,
): Promise<Identity> {
  const { publicKey, privateKey } = await crypto.subtle.generateKey(KEY_ALGORITHM, false, ['sign', 'verify']);
  const certificate = await X509CertificateGenerator.create({
    subject: `CN=${commonName}`,
    issuer: issuer?.certificate.subject ?? `CN=${commonName}`,
    notBefore: new Date('2020-01-01'),
    notAfter: new Date('2049-01-01'),
    signingAlgorithm: KEY_ALGORITHM,
    signingKey: issuer?.privateKey ?? privateKey,
    publicKey,
    extensions,
  });
  return { certificate, privateKey };
}

/** Generates a root, an intermediate and a leaf with the extensions that Apple's verifier requires. */
export async function generateCertificateChain() {
  const authorityExtension = new BasicConstraintsExtension(true);
  const root = await issueCertificate('Test Root', [authorityExtension]);
  const intermediate = await issueCertificate(
    'Test Intermediate',
    [authorityExtension, new Extension(APPLE_INTERMEDIATE_OID, false, DER_NULL)],
    root,
  );
  const leaf = await issueCertificate(
    'Test Leaf',
    [new Extension(APPLE_LEAF_OID, false, DER_NULL)],
    intermediate,
  );
  return {
    rootCertificate: Buffer.from(root.certificate.rawData),
    x5c: [leaf, intermediate, root].map(({ certificate }) => certificate.toString('base64')),
    signingKey: leaf.privateKey,
  };
}
