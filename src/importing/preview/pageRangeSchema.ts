import { z } from 'zod';
import type { PageRange } from './importPreview';

export type PageRangeTexts = Record<keyof PageRange, string>;

/** Validates typed page numbers. An empty field means that end of `bounds`. */
export function createPageRangeSchema(
  bounds: PageRange,
): z.ZodType<PageRange, PageRangeTexts> {
  const message = `Enter a page from 1 to ${bounds.last}.`;
  const createPageSchema = (defaultPage: number) =>
    z
      .string()
      .trim()
      .transform(text => (text === '' ? defaultPage : Number(text)))
      .pipe(
        z
          .int(message)
          .min(1, message)
          .max(bounds.last, { message, abort: true }),
      );
  return z
    .object({
      first: createPageSchema(bounds.first),
      last: createPageSchema(bounds.last),
    })
    .refine(({ first, last }) => first <= last, {
      path: ['last'],
      message: "This can't be before the first page.",
    });
}
