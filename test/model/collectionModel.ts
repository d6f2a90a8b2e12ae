import { StorageFullError } from '@/domain/errors';
import type { ItemRecord } from '@/domain/records/types';
import { openSqliteDatabase } from '@/repositories/sqlite/openSqliteDatabase';
import { runLaunchCleanup } from '@/services/launchCleanup';
import { FakeDevice } from '@test/fakes/fakeDevice';
import { NodeSqlConnection } from '@test/nodeSqlConnection';

/** What the acknowledged saves say that an item holds. */
export interface ExpectedItem {
  title: string;
  publisher: string | null;
  grade: string | null;
  photoIds: string[];
  sources: string[];
  citationIds: string[];
}

export function describeRecord(record: ItemRecord): ExpectedItem {
  return {
    title: record.item.title,
    publisher: record.item.publisher,
    grade: record.condition.finalGrade,
    photoIds: record.photos.map((photo) => photo.id),
    sources: record.provenanceEntries.map((entry) => entry.source),
    citationIds: record.citationLinks.map((link) => link.citationId),
  };
}

/** A device on a real SQLite file, beside a plain model of what it must hold. */
export class CollectionModel {
  readonly device = new FakeDevice();
  readonly items = new Map<string, ExpectedItem>();
  citationIds: string[] = [];
  injectedFailureCount = 0;
  private readonly filePath: string;
  private connection: NodeSqlConnection | null = null;
  private writesUntilFailure: number | null = null;

  constructor(filePath: string) {
    this.filePath = filePath;
    const { photoStorage } = this.device;
    const writeFile = photoStorage.writeFile.bind(photoStorage);
    const deleteFile = photoStorage.deleteFile.bind(photoStorage);
    photoStorage.writeFile = async (fileName, bytes) => {
      this.countWrite(new StorageFullError());
      await writeFile(fileName, bytes);
    };
    photoStorage.deleteFile = async (fileName) => {
      this.countWrite(new Error(`fileName ${fileName} is locked`));
      await deleteFile(fileName);
    };
  }

  /** Makes one write fail after `writeCount` others. SQL statements and file operations both count. */
  scheduleFailure(writeCount: number | null) {
    this.writesUntilFailure = writeCount;
  }

  /** Reopens the database file and runs the cleanup of a launch. */
  async launchApp() {
    this.closeDatabase();
    const connection = new NodeSqlConnection(this.filePath);
    this.connection = connection;
    // The test injects its failures; it does not cut the power.
    await connection.executeScript('PRAGMA synchronous = OFF');
    const { repositories, isNewDatabase } = await openSqliteDatabase({
      executeScript: async (sql) => {
        this.countStatement(sql);
        await connection.executeScript(sql);
      },
      runQuery: async (sql, parameters) => {
        this.countStatement(sql);
        return connection.runQuery(sql, parameters);
      },
    });
    this.device.repositories = repositories;
    await runLaunchCleanup(this.device, {
      launchTime: this.device.getCurrentTime(),
      isNewDatabase,
    });
  }

  closeDatabase() {
    this.connection?.closeConnection();
  }

  private countStatement(sql: string) {
    if (/^(INSERT|DELETE|COMMIT)/.test(sql)) this.countWrite(new Error('database or disk is full'));
  }

  private countWrite(error: Error) {
    if (this.writesUntilFailure === null || this.writesUntilFailure-- > 0) return;
    this.writesUntilFailure = null;
    this.injectedFailureCount++;
    throw error;
  }
}
