import type { SeedContext } from './SeedContext';

export async function seedPlans(_context: SeedContext): Promise<void> {}
