import { json, Router } from 'express';
import { z } from 'zod';
import { synthesizeWav } from '../../functions/src/voices/flite';
import { lineTextSchema } from '../../src/types/script';
import { FLITE_PATH, FLITE_VOICES } from '../fliteEndpoint';

const requestSchema = z.object({
  text: lineTextSchema,
  voice: z.enum(FLITE_VOICES),
  pitch: z.number().min(0.5).max(2),
});

/** Serves the neutral voice to a browser that has no voices of its own. */
export function createSpeechRouter(): Router {
  return Router().post(FLITE_PATH, json(), async (request, response) => {
    const { data, error } = requestSchema.safeParse(request.body);
    if (error) {
      response.status(400).type('text').send(z.prettifyError(error));
      return;
    }
    response
      .type('wav')
      .send(await synthesizeWav(data.text, data.voice, data.pitch));
  });
}
