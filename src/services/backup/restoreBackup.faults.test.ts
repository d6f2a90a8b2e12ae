import { StorageFullError } from '@/domain/errors';
import { openSqliteDatabase } from '@/repositories/sqlite/openSqliteDatabase';
import { runLaunchCleanup } from '@/services/launchCleanup';
import {
  createBackupBytes,
  createSqliteDevice,
  readRecordsWithBytes,
  restoreBytes,
} from '@test/backup/backupSteps';
import type { FakeDevice, InitialData } from '@test/fakes/fakeDevice';
import {
  createCitation,
  createCitationLink,
  createCompleteRecord,
  createPhoto,
} from '@test/fixtures/records';
import { NodeSqlConnection } from '@test/nodeSqlConnection';

function createData(title: string, defaultCurrency: string): InitialData {
  const citation = createCitation();
  const sections = { photos: [createPhoto()], citationLinks: [createCitationLink(citation)] };
  return {
    records: [createCompleteRecord({ title }, sections)],
    citations: [citation],
    settings: { defaultCurrency },
  };
}

const currentData = createData('Islandia', 'USD');
const backupData = createData('Guiana', 'EUR');

async function readState(device: FakeDevice) {
  const { citations, settings } = await device.repositories.collection.readCollection();
  return {
    records: await readRecordsWithBytes(device),
    citations,
    defaultCurrency: settings.defaultCurrency,
    fileCount: device.photoStorage.files.size,
  };
}

/** Awaits `beforeStep` before every read of the archive, photo write or deletion, and statement. */
function interceptSteps(
  device: FakeDevice,
  connection: NodeSqlConnection,
  beforeStep: (firstArgument: unknown) => unknown,
) {
  function wrapStep<Arguments extends unknown[], Result>(
    runStep: (...args: Arguments) => Promise<Result>,
  ) {
    return async (...args: Arguments) => {
      await beforeStep(args[0]);
      return runStep(...args);
    };
  }

  const { photoStorage, fileExchange } = device;
  connection.runQuery = wrapStep(connection.runQuery.bind(connection));
  connection.executeScript = wrapStep(connection.executeScript.bind(connection));
  photoStorage.writeFile = wrapStep(photoStorage.writeFile.bind(photoStorage));
  photoStorage.deleteFile = wrapStep(photoStorage.deleteFile.bind(photoStorage));
  const pickFile = fileExchange.pickFile.bind(fileExchange);
  fileExchange.pickFile = async () => {
    const file = (await pickFile())!;
    return { ...file, readBytes: wrapStep(file.readBytes) };
  };
}

async function createFaultyDevice(faultIndex: number, injectFault: () => Promise<never>) {
  const connection = new NodeSqlConnection();
  const device = await createSqliteDevice(currentData, connection);
  let stepIndex = 0;
  interceptSteps(device, connection, () => stepIndex++ === faultIndex && injectFault());
  return { device, connection };
}

let archive: Uint8Array;
let stepCount: number;
let commitIndex: number;

beforeAll(async () => {
  archive = await createBackupBytes(await createSqliteDevice(backupData));
  const connection = new NodeSqlConnection();
  const device = await createSqliteDevice(currentData, connection);
  const steps: unknown[] = [];
  interceptSteps(device, connection, (firstArgument) => steps.push(firstArgument));
  await restoreBytes(device, archive);
  stepCount = steps.length;
  commitIndex = steps.indexOf('COMMIT');
  if (commitIndex === -1) throw new Error('The restore ran no COMMIT statement');
});

/** Stops the restore for good before step `stepIndex`, so that no cleanup runs, and relaunches. */
async function killAndRelaunch(stepIndex: number) {
  let reportKill = () => {};
  const kill = new Promise<void>((resolve) => (reportKill = resolve));
  const { device, connection } = await createFaultyDevice(
    stepIndex,
    () => new Promise(() => reportKill()),
  );
  await Promise.race([restoreBytes(device, archive), kill]);

  // SQLite rolls back the open transaction of a killed process. ROLLBACK fails when there is none.
  await connection.executeScript('ROLLBACK').catch(() => {});
  const { repositories, isNewDatabase } = await openSqliteDatabase(connection);
  device.repositories = repositories;
  await runLaunchCleanup(device, { launchTime: device.getCurrentTime(), isNewDatabase });
  return device;
}

it('keeps the current collection when any step up to the commit fails', async () => {
  const expectedState = await readState(await createSqliteDevice(currentData));

  for (let stepIndex = 0; stepIndex <= commitIndex; stepIndex++) {
    const { device } = await createFaultyDevice(stepIndex, () =>
      Promise.reject(new StorageFullError()),
    );

    await expect(restoreBytes(device, archive)).rejects.toThrow(StorageFullError);
    expect(await readState(device)).toEqual(expectedState);
  }
});

it('succeeds when any step after the commit fails', async () => {
  const expectedRecords = await readRecordsWithBytes(await createSqliteDevice(backupData));

  for (let stepIndex = commitIndex + 1; stepIndex < stepCount; stepIndex++) {
    const { device } = await createFaultyDevice(stepIndex, () => Promise.reject(new Error('EIO')));

    await restoreBytes(device, archive);

    expect(await readRecordsWithBytes(device)).toEqual(expectedRecords);
  }
});

it('keeps the current collection when the process is killed at any step up to the commit', async () => {
  const expectedState = await readState(await createSqliteDevice(currentData));

  for (let stepIndex = 0; stepIndex <= commitIndex; stepIndex++) {
    expect(await readState(await killAndRelaunch(stepIndex))).toEqual(expectedState);
  }
});

it('has the whole backup when the process is killed at any step after the commit', async () => {
  const expectedState = await readState(await createSqliteDevice(backupData));

  for (let stepIndex = commitIndex + 1; stepIndex < stepCount; stepIndex++) {
    expect(await readState(await killAndRelaunch(stepIndex))).toEqual(expectedState);
  }
});
