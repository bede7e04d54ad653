import type { SeedContext } from './SeedContext';

export async function seedFeed(_context: SeedContext): Promise<void> {}
