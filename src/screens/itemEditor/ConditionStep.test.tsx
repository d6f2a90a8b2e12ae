import type { FakeDevice } from '@test/fakes/fakeDevice';
import { getStoredRecord } from '@test/recordActions';
import { renderApp } from '@test/renderApp';
import { fillField, pressButton, pressControl } from '@test/userActions';

describe('Condition step of a new item', () => {
  let device: FakeDevice;

  async function saveItem() {
    await pressButton('Save');
    return getStoredRecord(device);
  }

  beforeEach(async () => {
    device = await renderApp();
    await pressButton('Add a sheet');
    await fillField('Title', 'Islandia');
    await pressControl('tab', 'Condition');
  });

  it('saves the checklist and its grade from another step', async () => {
    await pressControl('checkbox', 'Stain');
    await pressControl('tab', 'Makers');

    expect((await saveItem()).condition).toMatchObject({ defects: ['stain'], finalGrade: 'Fine' });
  });

  it('saves notes without grading an untouched checklist', async () => {
    await fillField('Paper notes', 'Laid');

    expect((await saveItem()).condition).toMatchObject({ paperNotes: 'Laid', finalGrade: null });
  });

  it('saves an override that precedes a change of the checklist', async () => {
    await pressButton('Override');
    await pressControl('radio', 'Good');
    await fillField('Reason', 're-margined');
    await pressButton('Done');
    await pressControl('checkbox', 'Stain');

    expect((await saveItem()).condition.gradeHistory).toMatchObject([
      { suggestedGrade: 'Fine', finalGrade: 'Good', overrideReason: 're-margined' },
    ]);
  });

  it.each([
    ['Grade as Mint', 'Mint'],
    ['Leave ungraded', null],
  ])('asks about Mint with an unscored defect, and "%s" stores %s', async (answer, finalGrade) => {
    await pressButton('Accept Mint');
    await pressControl('checkbox', 'Crease');

    await pressButton(answer);

    expect((await saveItem()).condition).toMatchObject({ finalGrade, unscoredDefects: ['crease'] });
  });

  it('saves a defect photo with the item', async () => {
    await pressButton('Camera');
    await pressButton('Add a tag and caption');
    await fillField('Caption', 'Tide line');
    await pressButton('Done');

    expect((await saveItem()).photos).toMatchObject([{ role: 'defect', caption: 'Tide line' }]);
  });
});
