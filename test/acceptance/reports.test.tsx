import { screen } from '@testing-library/react-native';

import { StorageFullError } from '@/domain/errors';
import { MAX_THUMBNAIL_ITEM_COUNT } from '@/domain/reports/inventoryEntries';
import { createItemRecord, createPhoto } from '@test/fixtures/records';
import { renderApp } from '@test/renderApp';
import { openItem, pressButton, pressControl } from '@test/userActions';

const VALUED_RECORD = createItemRecord({
  title: 'Islandia',
  valuation: { amountMinor: 500_000, currency: 'EUR', date: null },
});

async function openSheetReport(record = VALUED_RECORD) {
  const device = await renderApp({ records: [record] });
  await openItem(record.item.title);
  await pressButton('Share report');
  return device;
}

async function openInventory(records = [VALUED_RECORD]) {
  const device = await renderApp({ records });
  await pressButton('Overview');
  await pressButton('Share inventory');
  return device;
}

describe('sheet report', () => {
  it('hands a PDF named after the sheet to the share sheet', async () => {
    const device = await openSheetReport();
    await pressButton('Create PDF');

    await pressButton('Share');

    expect(device.fileExchange.sharedFiles).toMatchObject([
      { name: 'Islandia - Sheet report.pdf' },
    ]);
  });

  it('offers a switch only for the private fields that have a value', async () => {
    await openSheetReport();

    expect(screen.getByRole('switch')).toHaveAccessibleName('Valuation');
  });

  it('leaves out a private field by default', async () => {
    const device = await openSheetReport();

    await pressButton('Create PDF');

    expect(device.reportPrinter.getPrintedText()).not.toContain('€5,000');
  });

  it('prints a private field that is switched on', async () => {
    const device = await openSheetReport();
    await pressControl('switch', 'Valuation');

    await pressButton('Create PDF');

    expect(device.reportPrinter.getPrintedText()).toContain('€5,000');
  });

  it('switches private fields off again for the next report', async () => {
    await openSheetReport();
    await pressControl('switch', 'Valuation');
    await pressButton('Create PDF');
    await pressButton('Close');

    await pressButton('Share report');

    expect(screen.getByRole('switch', { name: 'Valuation' })).not.toBeChecked();
  });

  it('shows progress while the printer runs', async () => {
    const device = await openSheetReport();
    device.reportPrinter.printCompletion = new Promise(() => {});

    await pressButton('Create PDF');

    expect(screen.getByRole('progressbar', { name: 'Making your PDF' })).toBeOnTheScreen();
  });

  it.each([
    [new Error('The renderer failed'), 'Could not create the PDF'],
    [new StorageFullError(), 'Could not save — device storage full'],
  ])('explains the failure %s', async (error, expectedMessage) => {
    const device = await openSheetReport();
    device.reportPrinter.printError = error;

    await pressButton('Create PDF');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  it('keeps the switches when trying again after a failure', async () => {
    const device = await openSheetReport();
    device.reportPrinter.printError = new StorageFullError();
    await pressControl('switch', 'Valuation');
    await pressButton('Create PDF');
    device.reportPrinter.printError = null;

    await pressButton('Try again');

    expect(device.reportPrinter.getPrintedText()).toContain('€5,000');
  });

  it('says when a photo could not be read', async () => {
    await openSheetReport(
      createItemRecord({}, { photos: [createPhoto({ fileName: 'corrupt.jpg' })] }),
    );

    await pressButton('Create PDF');

    expect(screen.getByText('1 photo could not be read')).toBeOnTheScreen();
  });
});

describe('inventory', () => {
  it('prints totals when valuations are switched on', async () => {
    const device = await openInventory();
    await pressControl('switch', 'Valuations');

    await pressButton('Create PDF');

    expect(device.reportPrinter.getPrintedText()).toContain('Valuation EUR · 1 item €5,000');
  });

  it('states the limit above which it has no pictures', async () => {
    await openInventory(
      Array.from({ length: MAX_THUMBNAIL_ITEM_COUNT + 1 }, () => createItemRecord()),
    );

    expect(screen.getByText(/Pictures are included for up to 1,000 items/)).toBeOnTheScreen();
  });
});
