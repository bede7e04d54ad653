import { assertReceipt } from './ReceiptVerifier';

const REQUEST_TIMEOUT_MS = 15000;
/** Both stores answer with one of these for an unknown, malformed or long-expired purchase. */
const UNKNOWN_PURCHASE_STATUSES = [400, 404, 410];

export async function fetchStoreJson(
  url: string,
  bearerToken: string,
): Promise<unknown> {
  const response = await fetch(url, {
    headers: { Authorization: `Bearer ${bearerToken}` },
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  // The path holds the purchase token, which must stay out of logs.
  const failure = `${new URL(url).host} returned HTTP ${response.status}`;
  assertReceipt(!UNKNOWN_PURCHASE_STATUSES.includes(response.status), failure);
  if (!response.ok) {
    throw new Error(failure);
  }
  return response.json();
}
