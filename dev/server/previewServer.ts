import express from 'express';
import { createProxyMiddleware } from 'http-proxy-middleware';
import { once } from 'node:events';
import type { Server } from 'node:http';
import { HOST, ports } from '../ports';
import { createImportRouter } from './importRouter';
import {
  METRO_URL,
  OPTIMIZED_BUNDLE_PATH,
  getOptimizedBundle,
} from './previewBundle';
import { renderPreviewPage } from './previewPage';
import { createSpeechRouter } from './speechRouter';

/** Serves the preview's page and its stand-ins' resources, and proxies the rest to Metro. */
export async function startPreviewServer(): Promise<Server> {
  const metroProxy = createProxyMiddleware({
    target: METRO_URL,
    ws: true,
  });
  const server = express()
    .get(
      '/',
      (request, response) =>
        void response.send(renderPreviewPage('optimized' in request.query)),
    )
    .get(OPTIMIZED_BUNDLE_PATH, async (_, response) => {
      response.type('js').end(await getOptimizedBundle());
    })
    .use(createImportRouter())
    .use(createSpeechRouter())
    .use(metroProxy)
    .listen(ports.preview, HOST);
  await once(server, 'listening');
  return server;
}
