import { Router } from 'express';

export function createSpeechRouter(): Router {
  return Router();
}
