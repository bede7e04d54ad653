import { importText } from '../../../src/importing/importScript';
import { listLines } from './summaries';

/** Returns the lines of `text`, read after enough of `exchange` to establish its convention. */
export async function readAfter(exchange: string, text: string) {
  const opening = exchange.repeat(12);
  const openingLength = listLines(await importText(opening)).length;
  return listLines(await importText(opening + text)).slice(openingLength);
}
