import { screen } from '@testing-library/react-native';

import { buildGradeFields } from '@/domain/condition/conditionEdits';
import { StorageFullError } from '@/domain/errors';
import { createConservationEntry } from '@test/fixtures/records';
import { openGrader } from '@test/graderActions';
import { getStoredRecord } from '@test/recordActions';
import { fillField, pressButton, pressControl } from '@test/userActions';

describe('Grade tab', () => {
  it('replaces an override with the accepted suggestion', async () => {
    const condition = buildGradeFields(['stain'], { grade: 'Good', reason: 're-margined' });
    const device = await openGrader('Grade', { condition });

    await pressButton('Accept Fine as suggested');
    await pressButton('Save as Fine');

    expect(getStoredRecord(device).condition).toMatchObject({
      finalGrade: 'Fine',
      overrideReason: null,
    });
  });

  it('names an unscored defect as not counted', async () => {
    await openGrader('Grade', { condition: { unscoredDefects: ['crease', 'mold'] } });

    expect(screen.getByText('Not counted: crease, mold')).toBeOnTheScreen();
  });

  it.each([
    ['Cancel', null],
    ['Save as Mint', 'Mint'],
  ])('asks before Mint with an unscored defect, and "%s" stores %s', async (answer, grade) => {
    const device = await openGrader('Grade', { condition: { unscoredDefects: ['crease'] } });
    await pressButton('Save as Mint');

    await pressButton(answer);

    expect(getStoredRecord(device).condition.finalGrade).toBe(grade);
  });

  it('keeps the checklist when the disk is full', async () => {
    const device = await openGrader('Grade');
    await pressControl('checkbox', 'Stain');
    device.database.writeError = new StorageFullError();

    await pressButton('Save as Fine');

    expect(screen.getByRole('alert')).toHaveTextContent('Could not save — device storage full');
    expect(screen.getByRole('checkbox', { name: 'Stain' })).toBeChecked();
  });
});

describe('unsaved edits', () => {
  async function editGradeAndNotes() {
    const device = await openGrader('Grade');
    await pressControl('checkbox', 'Stain');
    await pressControl('tab', 'Notes');
    await fillField('Watermark', 'Crossed arrows');
    return device;
  }

  it('survive a change of tab', async () => {
    await editGradeAndNotes();

    await pressButton('The grade has unsaved changes');
    expect(screen.getByRole('checkbox', { name: 'Stain' })).toBeChecked();
    await pressButton('The notes have unsaved changes');
    expect(screen.getByDisplayValue('Crossed arrows')).toBeOnTheScreen();
  });

  it('do not grade the sheet when the notes are saved', async () => {
    const device = await editGradeAndNotes();

    await pressButton('Save Notes');

    expect(getStoredRecord(device).condition).toMatchObject({
      watermark: 'Crossed arrows',
      defects: [],
      finalGrade: null,
    });
  });

  it('are named before the screen closes', async () => {
    await editGradeAndNotes();

    await pressButton('Back');

    expect(screen.getByText(/changes to the grade and the notes will be lost/)).toBeOnTheScreen();
  });
});

describe('History tab', () => {
  const conservationEntries = [
    createConservationEntry({ work: 'Laid on linen', conservator: 'Paper studio' }),
  ];

  it('adds a treatment with a partial date and a suggested conservator', async () => {
    await openGrader('History', { conservationEntries });
    await pressButton('Add a treatment');
    await fillField('Work done', 'Washed');
    await fillField('Date', 'oct 2019');
    await fillField('Conservator', 'pap');
    await pressButton('Paper studio');

    await pressButton('Save');

    expect(await screen.findByText('October 2019 · Paper studio')).toBeOnTheScreen();
  });

  it('edits a treatment', async () => {
    const device = await openGrader('History', { conservationEntries });
    await pressButton(/^Laid on linen/);
    await fillField('Work done', 'Laid on board');

    await pressButton('Save');

    expect(getStoredRecord(device).conservationEntries).toMatchObject([{ work: 'Laid on board' }]);
  });

  it('deletes a treatment after confirmation', async () => {
    const device = await openGrader('History', { conservationEntries });
    await pressButton(/^Laid on linen/);

    await pressButton('Delete this treatment');
    await pressButton('Delete');

    expect(getStoredRecord(device).conservationEntries).toEqual([]);
  });

  it('lists the earlier grade below a regrade', async () => {
    await openGrader('Grade');
    await pressControl('checkbox', 'Laid-down sheet');
    await pressButton('Save as Good');
    await pressControl('checkbox', 'Laid-down sheet');
    await pressButton('Save as Mint');

    await pressControl('tab', 'History');

    const [firstBadge, secondBadge] = screen.getAllByText(/^(Mint|Good)$/);
    expect(firstBadge).toHaveTextContent('Mint');
    expect(secondBadge).toHaveTextContent('Good');
  });
});
