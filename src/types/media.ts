import { z } from 'zod';
import { defineCallable } from './callable';

const mediaKindSchema = z.enum([
  'takes',
  'recordings',
  'posts',
  'avatars',
  'synthetic',
  'exports',
  'imports',
]);
export type MediaKind = z.infer<typeof mediaKindSchema>;

/** `{ownerId}/{kind}/{name}`. firestore.rules enforces the same form. */
export const mediaKeySchema = z
  .string()
  .regex(
    new RegExp(
      `^[A-Za-z0-9][A-Za-z0-9_-]{0,127}/(${mediaKindSchema.options.join('|')})/[A-Za-z0-9][A-Za-z0-9._-]{0,199}$`,
    ),
  );

export interface MediaKeyParts {
  ownerId: string;
  kind: MediaKind;
  name: string;
}

/** `name` needs its extension, because iOS players choose a decoder by it. */
export function createMediaKey(
  ownerId: string,
  kind: MediaKind,
  name: string,
): string {
  return mediaKeySchema.parse(`${ownerId}/${kind}/${name}`);
}

export function parseMediaKey(key: string): MediaKeyParts {
  const [ownerId = '', kind, name = ''] = mediaKeySchema.parse(key).split('/');
  return { ownerId, kind: mediaKindSchema.parse(kind), name };
}

/** Outlasts the longest posted clip. The server signs anything but a video for less. */
export const MEDIA_URL_TTL_SECONDS = 300;

export const MEDIA_SHARING_UNAVAILABLE_MESSAGE =
  "Sharing recordings, clips and photos isn't available in this version of Cuelight. They stay on this phone.";

const urlRequestSchema = z.object({
  key: mediaKeySchema,
  ttlSeconds: z
    .int()
    .min(1)
    .max(MEDIA_URL_TTL_SECONDS)
    .default(MEDIA_URL_TTL_SECONDS),
});

export const signMediaUrlCallable = defineCallable({
  name: 'signMediaUrl',
  request: z.discriminatedUnion('method', [
    urlRequestSchema.extend({ method: z.enum(['GET', 'DELETE']) }),
    urlRequestSchema.extend({
      method: z.literal('PUT'),
      sizeBytes: z.int().min(1),
    }),
  ]),
  response: z.object({ url: z.string(), expiresAt: z.number() }),
  refusals: {
    'media-unavailable': MEDIA_SHARING_UNAVAILABLE_MESSAGE,
    'media-forbidden': "You don't have access to this any more.",
    'media-exists': 'This file is already uploaded.',
    'media-too-large':
      'This file is too large to upload. It stays on this phone.',
  },
});
export type MediaUrlRequest = z.input<typeof signMediaUrlCallable.request>;
export type SignedMediaUrl = z.output<typeof signMediaUrlCallable.response>;
