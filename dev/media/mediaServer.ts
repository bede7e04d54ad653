import express, { type Request, type RequestHandler } from 'express';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createWriteStream, existsSync } from 'node:fs';
import { link, mkdir, readdir, rm } from 'node:fs/promises';
import type { Server } from 'node:http';
import { dirname, join, resolve } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { mediaKeySchema } from '../../src/types/media';
import { HOST } from '../ports';
import { isSignatureValid } from './signedUrls';

const MAX_FILE_BYTES = 2 * 1024 ** 3;

// A URL's signature is its only credential, so any origin may present one.
const allowCrossOrigin: RequestHandler = (request, response, next) => {
  response.set({
    'Access-Control-Allow-Origin': '*',
    'Access-Control-Allow-Methods': 'GET, PUT, DELETE',
    'Access-Control-Allow-Headers': 'Content-Type, Range',
  });
  if (request.method === 'OPTIONS') {
    response.sendStatus(204);
  } else {
    next();
  }
};

const requireSignature: RequestHandler = (
  { method, path, query },
  response,
  next,
) => {
  const signedRequest = {
    method: method === 'HEAD' ? 'GET' : method,
    path,
    expiresAt: Number(query.expiresAt),
    sizeBytes: Number(query.sizeBytes),
  };
  if (
    isSignatureValid(signedRequest, String(query.signature)) &&
    Date.now() < signedRequest.expiresAt
  ) {
    next();
  } else {
    response.sendStatus(403);
  }
};

function getKey({ path }: Request): string {
  return mediaKeySchema.parse(path.slice('/files/'.length));
}

/** Resolves to the response's status. */
async function storeFile(
  rootDirectory: string,
  request: Request,
): Promise<number> {
  const path = join(rootDirectory, getKey(request));
  const stagingPath = join(rootDirectory, `${randomUUID()}.partial`);
  try {
    await pipeline(request, createWriteStream(stagingPath));
    await mkdir(dirname(path), { recursive: true });
    // Unlike rename, link fails if `path` exists.
    await link(stagingPath, path);
    return 200;
  } catch {
    return existsSync(path) ? 412 : 500;
  } finally {
    await rm(stagingPath, { force: true });
  }
}

function createApp(rootDirectory: string): express.Express {
  const app = express().use(allowCrossOrigin, requireSignature);

  // sendFile answers Range requests.
  app.get('/files/*key', (request, response) => {
    const headers = {
      'Cache-Control': 'no-store',
      'Content-Security-Policy': 'sandbox',
    };
    response.sendFile(
      getKey(request),
      { root: rootDirectory, headers },
      error => {
        if (error && !response.headersSent) {
          response.sendStatus('status' in error ? Number(error.status) : 500);
        }
      },
    );
  });

  app.put('/files/*key', async (request, response) => {
    const sizeBytes = Number(request.get('Content-Length'));
    if (
      sizeBytes !== Number(request.query.sizeBytes) ||
      sizeBytes > MAX_FILE_BYTES
    ) {
      response.sendStatus(413);
      return;
    }
    response.sendStatus(await storeFile(rootDirectory, request));
  });

  app.delete('/files/*key', async (request, response) => {
    await rm(join(rootDirectory, getKey(request)), { force: true });
    response.sendStatus(204);
  });

  app.delete('/prefixes/:ownerId/{*rest}', async ({ path }, response) => {
    const keyPrefix = path.slice('/prefixes/'.length);
    for (const key of await readdir(rootDirectory, { recursive: true })) {
      if (key.startsWith(keyPrefix) && mediaKeySchema.safeParse(key).success) {
        await rm(join(rootDirectory, key), { force: true });
      }
    }
    response.sendStatus(204);
  });

  return app;
}

/** Serves the files in `directory` on the loopback interface, to signed URLs only. */
export async function startMediaServer(
  directory: string,
  port: number,
): Promise<Server> {
  await mkdir(directory, { recursive: true });
  const server = createApp(resolve(directory)).listen(port, HOST);
  await once(server, 'listening');
  return server;
}
