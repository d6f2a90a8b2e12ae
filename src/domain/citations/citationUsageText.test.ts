import { describeCitationDeletion } from './citationUsageText';

describe('describeCitationDeletion', () => {
  it.each([
    [0, 'No item uses it.'],
    [1, 'is used by 1 item. Deleting it removes that link.'],
    [2, 'is used by 2 items. Deleting it removes those links.'],
  ])('states an itemCount of %d', (itemCount, expected) => {
    expect(describeCitationDeletion('Geographia', itemCount)).toContain(expected);
  });
});
