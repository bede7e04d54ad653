import { createHmac, timingSafeEqual } from 'node:crypto';

/** Public, like the emulators' credentials: the server listens on the loopback interface only. */
const SIGNING_KEY = 'cuelight-development';

interface SignedRequest {
  method: string;
  /** `/files/{key}` or `/prefixes/{keyPrefix}`. */
  path: string;
  /** Epoch milliseconds. */
  expiresAt: number;
  /** The exact length of the body. */
  sizeBytes: number;
}

function computeSignature({
  method,
  path,
  expiresAt,
  sizeBytes,
}: SignedRequest): string {
  return createHmac('sha256', SIGNING_KEY)
    .update([method, path, expiresAt, sizeBytes].join('\n'))
    .digest('hex');
}

export function createSignedUrl(
  origin: string,
  request: SignedRequest,
): string {
  const query = new URLSearchParams({
    expiresAt: String(request.expiresAt),
    sizeBytes: String(request.sizeBytes),
    signature: computeSignature(request),
  });
  return `${origin}${request.path}?${query}`;
}

export function isSignatureValid(
  request: SignedRequest,
  signature: string,
): boolean {
  const expected = Buffer.from(computeSignature(request));
  const actual = Buffer.from(signature);
  return actual.length === expected.length && timingSafeEqual(actual, expected);
}
