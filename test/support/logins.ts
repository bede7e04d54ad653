import { randomUUID } from 'node:crypto';

export function createLogin(displayName = 'Test Actor') {
  return {
    displayName,
    email: `${randomUUID()}@cuelight.test`,
    password: randomUUID(),
  };
}
