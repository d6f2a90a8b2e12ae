import { Mutex } from 'async-mutex';

import { StorageFullError } from '@/domain/errors';

import type { SqlConnection } from './sqlConnection';

type Operation<Result> = (connection: SqlConnection) => Promise<Result>;

/** Android garbles the SQLite error code, so a full disk is recognized by this text. */
const DISK_FULL_TEXT = 'database or disk is full';

/** Serializes all access to one connection, so that a read never sees half of a transaction. */
export class Database {
  private readonly connection: SqlConnection;
  private readonly mutex = new Mutex();

  constructor(connection: SqlConnection) {
    this.connection = connection;
  }

  runRead<Result>(operation: Operation<Result>): Promise<Result> {
    return this.mutex.runExclusive(() => operation(this.connection));
  }

  runInTransaction<Result>(operation: Operation<Result>): Promise<Result> {
    return this.mutex.runExclusive(async () => {
      try {
        await this.connection.executeScript('BEGIN IMMEDIATE');
        const result = await operation(this.connection);
        await this.connection.executeScript('COMMIT');
        return result;
      } catch (error) {
        // SQLite rolls back by itself on a full disk. ROLLBACK then fails, and `error` is the cause.
        await this.connection.executeScript('ROLLBACK').catch(() => undefined);
        throw String(error).includes(DISK_FULL_TEXT) ? new StorageFullError(error) : error;
      }
    });
  }
}
