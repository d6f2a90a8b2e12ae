import { act, render } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { confirmDiscard } from '@/stores/dialogStore';

import { DialogHost } from './DialogHost';

it('announces a confirmation to the screen reader', () => {
  render(<DialogHost>{null}</DialogHost>);

  act(() => {
    confirmDiscard('Your notes will be lost.');
  });

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Discard changes? Your notes will be lost.',
  );
});
