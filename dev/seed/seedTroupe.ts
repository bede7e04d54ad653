import type { SeedContext } from './SeedContext';

export async function seedTroupe(_context: SeedContext): Promise<void> {}
