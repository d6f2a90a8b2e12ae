import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, PAGE_PADDING } from '@/constants/theme';

const FLOATING_BUTTON_CLEARANCE = 76;

interface PageInsets {
  paddingTop: number;
  paddingHorizontal: number;
  paddingBottom: number;
}

/** Returns the padding of scrolling content: a centered column, clear of the home bar. */
export function usePageInsets({ hasFloatingButton = false } = {}): PageInsets {
  const { width } = useWindowDimensions();
  const { bottom } = useSafeAreaInsets();
  return {
    paddingTop: PAGE_PADDING,
    paddingHorizontal: PAGE_PADDING + Math.max(0, (width - MAX_CONTENT_WIDTH) / 2),
    paddingBottom: PAGE_PADDING + bottom + (hasFloatingButton ? FLOATING_BUTTON_CLEARANCE : 0),
  };
}
