import type { Login } from '../headless/headlessSession';

const PASSWORD = 'break-a-leg';

export const TEST_LOGINS = {
  free: {
    displayName: 'Sample Free Actor',
    email: 'free@cuelight.test',
    password: PASSWORD,
  },
  pro: {
    displayName: 'Sample Pro Actor',
    email: 'pro@cuelight.test',
    password: PASSWORD,
  },
} satisfies Record<string, Login>;
