import type { OverviewRepository } from '@/repositories/overviewRepository';

import type { Database } from './database';

export function createOverviewRepository(database: Database): OverviewRepository {
  return {};
}
