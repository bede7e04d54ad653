// @peculiar/x509 requires the Reflect metadata API.
import 'core-js/full/reflect/index.js';
import { BasicConstraintsExtension, X509Certificate } from '@peculiar/x509';
import { compactVerify, decodeProtectedHeader, importX509 } from 'jose';
import { z } from 'zod';
import {
  assertReceipt,
  InvalidReceiptError,
  parseStoreData,
} from '../ReceiptVerifier';

// Apple's root also certifies developers' own keys. These extensions mark the App Store's.
const RECEIPT_SIGNING_OID = '1.2.840.113635.100.6.11.1';
const DEVELOPER_RELATIONS_OID = '1.2.840.113635.100.6.2.1';

const headerSchema = z.object({
  x5c: z.tuple([z.string(), z.string(), z.string()]),
});
const signedPayloadSchema = z.looseObject({ signedDate: z.number() });

async function decodeVerifiedPayload(
  jws: string,
  root: X509Certificate,
): Promise<unknown> {
  const { x5c } = parseStoreData(headerSchema, decodeProtectedHeader(jws));
  const leaf = new X509Certificate(x5c[0]);
  const intermediate = new X509Certificate(x5c[1]);
  const verified = await compactVerify(
    jws,
    await importX509(leaf.toString('pem'), 'ES256'),
    {
      algorithms: ['ES256'],
    },
  );
  const payload = parseStoreData(
    signedPayloadSchema,
    JSON.parse(Buffer.from(verified.payload).toString()),
  );

  const date = new Date(payload.signedDate);
  assertReceipt(
    leaf.getExtension(RECEIPT_SIGNING_OID) &&
      (await leaf.verify({ publicKey: intermediate, date })),
    'x5c[0] is not a receipt signing certificate that is valid at signedDate',
  );
  assertReceipt(
    intermediate.getExtension(DEVELOPER_RELATIONS_OID) &&
      intermediate.getExtension(BasicConstraintsExtension)?.ca &&
      (await intermediate.verify({ publicKey: root, date })),
    'x5c[1] is not an intermediate of the configured root that is valid at signedDate',
  );
  return payload;
}

/** Returns the payload of an App Store JWS. Trusts `rootCertificate`, never the root in its header. */
export async function verifySignedData<Payload>(
  jws: string,
  schema: z.ZodType<Payload>,
  rootCertificate: string,
): Promise<Payload> {
  const root = new X509Certificate(rootCertificate);
  const payload = await decodeVerifiedPayload(jws, root).catch(
    (error: unknown) => {
      throw new InvalidReceiptError(String(error));
    },
  );
  return parseStoreData(schema, payload);
}
