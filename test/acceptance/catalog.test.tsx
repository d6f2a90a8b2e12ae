import { screen, waitFor, within } from '@testing-library/react-native';

import { createItemRecord, createPhoto } from '@test/fixtures/records';
import { renderApp } from '@test/renderApp';
import { fillField, openItem, pressButton, pressControl } from '@test/userActions';

async function startNewItem(title: string) {
  await pressButton('Add a sheet');
  await fillField('Title', title);
}

async function saveAndReturnToDashboard() {
  await pressButton('Save');
  await pressButton('Back');
}

describe('acceptance check 1: empty dashboard', () => {
  it('shows the empty message, the add button and a count of 0', async () => {
    await renderApp();

    expect(screen.getByText('Your vault is empty — add your first sheet')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add a sheet' })).toBeOnTheScreen();
    expect(screen.getByText('0 items')).toBeOnTheScreen();
  });
});

describe('acceptance check 2: create an item', () => {
  beforeEach(async () => {
    await renderApp();
    await startNewItem('Islandia');
    await saveAndReturnToDashboard();
  });

  it('lists a title-only item with the incomplete dot', async () => {
    const card = await screen.findByRole('button', { name: 'Islandia' });

    expect(within(card).getByText('Incomplete')).toBeOnTheScreen();
  });

  it('lists a title-only item under the Incomplete filter', async () => {
    await pressControl('radio', 'Incomplete');

    expect(await screen.findByText('1 of 1 item')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Islandia' })).toBeOnTheScreen();
  });
});

describe('acceptance check 3: century from year', () => {
  beforeEach(async () => {
    await renderApp();
    await startNewItem('Islandia');
    await fillField('Year', '1595');
  });

  it('prefills the era as 16th for 1595', () => {
    expect(screen.getByRole('radio', { name: '16th' })).toBeChecked();
  });

  it('adds a 16th chip to the Dashboard after saving', async () => {
    await saveAndReturnToDashboard();

    expect(await screen.findByRole('radio', { name: '16th, 1' })).toBeOnTheScreen();
  });
});

describe('acceptance check 4: year range validation', () => {
  it('blocks Save with a range error for 1720 to 1700', async () => {
    const device = await renderApp();
    await startNewItem('Islandia');
    await pressControl('radio', 'Range');
    await fillField('From', '1720');
    await fillField('To', '1700');

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'The first year can’t be after the last year.',
    );
    expect(device.database.records.size).toBe(0);
  });
});

describe('acceptance check 5: unsigned filter', () => {
  beforeEach(async () => {
    await renderApp({ records: [createItemRecord({ title: 'Islandia' })] });
    await startNewItem('Portolan chart');
    await pressControl('tab', 'Attribution');
    await pressControl('switch', 'Unsigned or uncertain');
    await pressButton('Save');
  });

  it('lists only the unsigned item under the Unsigned chip', async () => {
    await pressButton('Back');

    await pressControl('radio', 'Unsigned');

    await waitFor(() => expect(screen.queryByText('Islandia')).not.toBeOnTheScreen());
    expect(screen.getByText('Portolan chart')).toBeOnTheScreen();
  });

  it('does not flag the missing cartographer', async () => {
    expect(await screen.findByRole('button', { name: 'Add missing publisher' })).toBeOnTheScreen();
    expect(
      screen.queryByRole('button', { name: 'Add missing cartographer' }),
    ).not.toBeOnTheScreen();
  });
});

describe('acceptance check 12: item deletion', () => {
  it('removes the item and its photo files', async () => {
    const photos = [createPhoto(), createPhoto({ role: 'defect' })];
    const device = await renderApp({
      records: [createItemRecord({ title: 'Islandia' }, { photos })],
    });
    await openItem('Islandia');

    await pressButton('Delete this sheet');
    await pressButton('Delete');

    expect(await screen.findByText('0 items')).toBeOnTheScreen();
    expect(await device.photoStorage.listFileNames()).toEqual([]);
  });
});
