import type { OverviewRepository } from '@/repositories/overviewRepository';

import type { FakeDatabase } from './fakeDatabase';

export function createFakeOverviewRepository(database: FakeDatabase): OverviewRepository {
  return {};
}
