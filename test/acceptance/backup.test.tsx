import { act, fireEvent, screen } from '@testing-library/react-native';

import { StorageFullError } from '@/domain/errors';
import { yieldToEventLoop } from '@/services/timeSlicing';
import { createSampleArchive } from '@test/backup/createSampleArchive';
import type { FakeDevice } from '@test/fakes/fakeDevice';
import { createItemRecord, createPhoto } from '@test/fixtures/records';
import { renderApp } from '@test/renderApp';
import { pressButton } from '@test/userActions';

const MAX_TASK_TICKS = 10;

const photo = createPhoto();
const record = createItemRecord({ title: 'Maris Pacifici' }, { photos: [photo] });
let device: FakeDevice;

async function openFromSettings(rowTitle: string) {
  await pressButton('Settings');
  await pressButton(rowTitle);
}

/** Stays inside `act` while the task reports progress, which it does once per timer tick. */
async function startTask(buttonName: string) {
  fireEvent.press(await screen.findByRole('button', { name: buttonName }));
  await act(async () => {
    for (let tickCount = 0; tickCount < MAX_TASK_TICKS; tickCount++) await yieldToEventLoop();
  });
}

async function makeBackup() {
  await startTask('Make a backup');
  await screen.findByText('Your backup is ready');
}

async function pickFile(bytes: Uint8Array) {
  device.fileExchange.fileToPick = { name: 'backup.zip', bytes };
  await startTask('Choose a backup');
}

function getStoredTitles() {
  return [...device.database.records.values()].map(({ item }) => item.title);
}

describe('backup', () => {
  beforeEach(async () => {
    device = await renderApp({ records: [record] });
    await openFromSettings('Back up everything');
  });

  it('shows the date in Settings after Save to Files', async () => {
    await makeBackup();
    await pressButton('Save to Files');
    await pressButton('Back');

    expect(await screen.findByText('Last backup made today')).toBeOnTheScreen();
  });

  it('counts a shared backup once the user confirms that it was sent', async () => {
    await makeBackup();
    await pressButton('Share');

    await pressButton('Yes');

    expect(device.database.settings.lastBackupAt).not.toBeNull();
  });

  it('does not count a backup whose share was cancelled', async () => {
    await makeBackup();
    await pressButton('Share');

    await pressButton('Not yet');

    expect(device.database.settings.lastBackupAt).toBeNull();
  });

  it('does not count a backup whose save was cancelled', async () => {
    device.fileExchange.isSaveCancelled = true;
    await makeBackup();
    await pressButton('Save to Files');
    await pressButton('Back');
    await pressButton('Leave');

    expect(await screen.findByText('No backup made yet')).toBeOnTheScreen();
  });

  it('shows why a save failed', async () => {
    jest.spyOn(device.fileExchange, 'saveFile').mockRejectedValue(new StorageFullError());
    await makeBackup();
    await pressButton('Save to Files');

    expect(await screen.findByRole('alert')).toHaveTextContent(/device storage full/);
  });

  it('names the sheet whose photo could not be included', async () => {
    await device.photoStorage.deleteFile(photo.fileName);
    await makeBackup();

    expect(screen.getByText(/“Maris Pacifici”/)).toBeOnTheScreen();
  });

  it('returns to the start when it is cancelled', async () => {
    let finishRead: (bytes: Uint8Array) => void;
    const pendingRead = new Promise<Uint8Array>((resolve) => (finishRead = resolve));
    jest.spyOn(device.photoStorage, 'readFile').mockReturnValue(pendingRead);
    await pressButton('Make a backup');
    await pressButton('Cancel');
    await act(async () => finishRead(new Uint8Array()));

    expect(await screen.findByRole('button', { name: 'Make a backup' })).toBeOnTheScreen();
  });

  it('says that storage is full', async () => {
    device.fileExchange.writeError = new StorageFullError();
    await pressButton('Make a backup');

    expect(await screen.findByRole('alert')).toHaveTextContent(/device storage full/);
  });
});

describe('restore', () => {
  let archive: Uint8Array;

  beforeAll(async () => {
    archive = await createSampleArchive();
  });

  async function openPreview() {
    await openFromSettings('Restore a backup');
    await pickFile(archive);
    await screen.findByText('In This Backup');
  }

  async function confirmRestore() {
    await pressButton('Restore 2 items');
    await startTask('Replace');
  }

  it('fills an empty vault from its Dashboard', async () => {
    device = await renderApp();
    await pressButton('Restore a backup');
    await pickFile(archive);
    await startTask('Restore 2 items');
    await pressButton('Open your vault');

    expect(await screen.findByRole('button', { name: 'Guiana' })).toBeOnTheScreen();
  });

  describe('over a collection', () => {
    beforeEach(async () => {
      device = await renderApp({ records: [record] });
    });

    it('shows what the backup holds and what it replaces', async () => {
      await openPreview();

      expect(screen.getByLabelText('Items: 2')).toBeOnTheScreen();
      expect(screen.getByLabelText('Item: 1')).toBeOnTheScreen();
      expect(screen.getByText('1 item not in the backup will be deleted.')).toBeOnTheScreen();
    });

    it('changes nothing when the question is cancelled', async () => {
      await openPreview();
      await pressButton('Restore 2 items');
      await pressButton('Cancel');

      expect(screen.getByText('In This Backup')).toBeOnTheScreen();
      expect(getStoredTitles()).toEqual(['Maris Pacifici']);
    });

    it('lists the restored sheets, whatever was searched before', async () => {
      fireEvent.changeText(screen.getByRole('searchbox'), 'Maris');
      await openPreview();
      await confirmRestore();
      await pressButton('Open your vault');

      expect(await screen.findByRole('button', { name: 'Guiana' })).toBeOnTheScreen();
      expect(screen.queryByRole('button', { name: 'Maris Pacifici' })).not.toBeOnTheScreen();
    });

    it('stays on the screen while the restore runs', async () => {
      jest.spyOn(device.photoStorage, 'writeFile').mockReturnValue(new Promise(() => {}));
      await openPreview();
      await confirmRestore();
      await screen.findByText('Restoring your vault');
      await pressButton('Back');

      expect(screen.getByText('Please wait for this to finish')).toBeOnTheScreen();
    });

    it('names the cause when the file is truncated', async () => {
      await openFromSettings('Restore a backup');
      await pickFile(archive.slice(0, 500));

      expect(await screen.findByText(/This file is incomplete/)).toBeOnTheScreen();
    });

    it('can be retried after storage was full', async () => {
      device.photoStorage.failNextWrite(new StorageFullError());
      await openPreview();
      await confirmRestore();
      await screen.findByText(/device storage full. Your vault is unchanged/);
      await confirmRestore();
      await screen.findByText('Your vault is restored');

      expect(getStoredTitles()).toEqual(['Islandia', 'Guiana']);
    });

    it('deletes its copy of the file on leaving', async () => {
      await openPreview();
      await pressButton('Back');

      expect(device.fileExchange.openCopyCount).toBe(0);
    });
  });
});
