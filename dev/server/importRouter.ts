import { Router } from 'express';

export function createImportRouter(): Router {
  return Router();
}
