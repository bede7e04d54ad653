import fc from 'fast-check';
import { InMemoryBackend } from '../../support/InMemoryBackend';
import { runSyncScenario, scenarioArbitrary } from '../../support/syncScenario';

test('each confirmed edit is applied exactly once through 1,000 sequences of faults', async () => {
  await fc.assert(
    fc.asyncProperty(scenarioArbitrary, async steps => {
      const { expected, phone, server } = await runSyncScenario(
        'owner',
        new InMemoryBackend('owner'),
        steps,
      );

      expect({ phone, server }).toEqual({ phone: expected, server: expected });
    }),
    { seed: 20270108, numRuns: 1000 },
  );
});
