import { screen, within } from '@testing-library/react-native';

import type { FakeDevice } from '@test/fakes/fakeDevice';
import { openGrader } from '@test/graderActions';
import { getStoredRecord } from '@test/recordActions';
import { fillField, pressButton, pressControl } from '@test/userActions';

let device: FakeDevice;

function getSuggestionCard() {
  return screen.getByRole('button', { name: /^Suggested grade:/ });
}

describe('acceptance check 6: grade suggestion', () => {
  beforeEach(async () => {
    await openGrader('Grade');
    await pressControl('checkbox', 'Minor foxing');
    await pressControl('checkbox', 'Marginal tear');
  });

  it('suggests Very Good for minor foxing and a marginal tear', () => {
    expect(within(getSuggestionCard()).getByText('Very Good')).toBeOnTheScreen();
    expect(within(getSuggestionCard()).getByText('3 points')).toBeOnTheScreen();
  });

  it('suggests Good after loss in the image is added', async () => {
    await pressControl('checkbox', 'Loss in the image');

    expect(within(getSuggestionCard()).getByText('Good')).toBeOnTheScreen();
    expect(within(getSuggestionCard()).getByText('6 points')).toBeOnTheScreen();
  });
});

describe('acceptance check 7: grade override', () => {
  beforeEach(async () => {
    device = await openGrader('Grade');
    await pressControl('checkbox', 'Light toning');
    await pressButton('Override');
    await pressControl('radio', 'Good');
  });

  it('refuses an override from Fine to Good with an empty reason', async () => {
    await pressButton('Save as Good');

    expect(screen.getByRole('alert')).toHaveTextContent('Give a reason of at least 3 characters.');
    expect(getStoredRecord(device).condition.finalGrade).toBeNull();
  });

  it('shows the Good badge after saving with the reason "re-margined"', async () => {
    await fillField('Reason', 're-margined');

    await pressButton('Save as Good');
    await pressButton('Back');

    const sectionHeader = await screen.findByRole('button', { name: 'Condition' });
    expect(within(sectionHeader).getByText('Good')).toBeOnTheScreen();
    expect(screen.getByText('Suggested Fine. Overridden: re-margined')).toBeOnTheScreen();
  });
});

describe('acceptance check 8: camera permission denied', () => {
  beforeEach(async () => {
    device = await openGrader('Photos');
    device.photoPicker.deniedSources = ['camera'];
    await pressButton('Camera');
  });

  it('explains that camera access is off', () => {
    expect(screen.getByText('Camera access is off')).toBeOnTheScreen();
  });

  it('links to the system settings', async () => {
    await pressButton('Open Settings');

    expect(device.openSystemSettingsCount).toBe(1);
  });

  it('still adds a photo from the library', async () => {
    await pressButton('Library');

    expect(getStoredRecord(device).photos).toMatchObject([{ role: 'defect' }]);
  });
});
