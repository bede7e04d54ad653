import fc from 'fast-check';
import { setTimeout as sleep } from 'node:timers/promises';
import { createTestUser } from '../support/sessions';
import { runSyncScenario, scenarioArbitrary } from '../support/syncScenario';

const scenarios = fc.sample(scenarioArbitrary, { seed: 7, numRuns: 6 });

test.each([...scenarios.entries()])(
  'fault sequence %i applies each confirmed edit exactly once',
  async (_, steps) => {
    const { userId, backend } = await createTestUser();

    const { expected, phone, server } = await runSyncScenario(
      userId,
      backend,
      steps,
      () => sleep(150),
    );

    expect({ phone, server }).toEqual({ phone: expected, server: expected });
  },
);
