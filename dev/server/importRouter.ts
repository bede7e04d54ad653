import express, { Router, type RequestHandler } from 'express';
import { dirname, join } from 'node:path';

function servePackage(name: string, directory = '.'): RequestHandler {
  const packageDirectory = dirname(require.resolve(`${name}/package.json`));
  return express.static(join(packageDirectory, directory));
}

/** Serves the files that tesseract.js would otherwise download. */
export function createImportRouter(): Router {
  return Router()
    .use('/ocr/worker', servePackage('tesseract.js', 'dist'))
    .use('/ocr/core', servePackage('tesseract.js-core'))
    .use(
      '/ocr/languages',
      servePackage('@tesseract.js-data/eng', '4.0.0_best_int'),
    );
}
