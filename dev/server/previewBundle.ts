import { transform } from 'esbuild';
import once from 'lodash/once';
import { once as waitForEvent } from 'node:events';
import { get, type IncomingMessage } from 'node:http';
import { text } from 'node:stream/consumers';
import { HOST, ports } from '../ports';

export const METRO_URL = `http://${HOST}:${ports.metro}`;
export const OPTIMIZED_BUNDLE_PATH = '/optimized.js';

export function getMetroBundlePath(isDevelopment: boolean): string {
  return `/dev/browser/index.bundle?platform=web&dev=${isDevelopment}&minify=false&lazy=false`;
}

export async function fetchMetroBundle(
  isDevelopment: boolean,
): Promise<string> {
  // Unlike fetch, http.get has no header timeout for a slow first build to exceed.
  const [response] = (await waitForEvent(
    get(METRO_URL + getMetroBundlePath(isDevelopment)),
    'response',
  )) as [IncomingMessage];
  const body = await text(response);
  if (response.statusCode !== 200) {
    throw new Error(
      `Metro could not bundle the preview: ${body.slice(0, 2000)}`,
    );
  }
  return body;
}

/**
 * The production build that tests and benchmarks load. It is built once for
 * each stack, because Metro spends over a second on every request for it.
 */
export const getOptimizedBundle: () => Promise<Buffer> = once(async () => {
  const { code } = await transform(await fetchMetroBundle(false), {
    minifyWhitespace: true,
    minifyIdentifiers: true,
  });
  return Buffer.from(code);
});
