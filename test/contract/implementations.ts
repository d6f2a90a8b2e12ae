import { openSqliteDatabase } from '@/repositories/sqlite/openSqliteDatabase';
import { FakeDatabase } from '@test/fakes/fakeDatabase';
import { createFakeRepositories } from '@test/fakes/fakeRepositories';
import { NodeSqlConnection } from '@test/nodeSqlConnection';

/** The table for `describe.each`: every contract test runs on both implementations. */
export const REPOSITORY_IMPLEMENTATIONS = [
  {
    name: 'in-memory fake',
    openRepositories: async () => createFakeRepositories(new FakeDatabase()),
  },
  {
    name: 'SQLite',
    openRepositories: async () => (await openSqliteDatabase(new NodeSqlConnection())).repositories,
  },
];
