import { Platform, type TextInputProps } from 'react-native';

import { COLORS } from '@/constants/theme';

import { MAX_FONT_SCALE } from './Text';

export const TEXT_INPUT_APPEARANCE = {
  placeholderTextColor: COLORS.muted,
  cursorColor: COLORS.primary,
  selectionHandleColor: COLORS.primary,
  // iOS takes its cursor color from this prop. Android paints it opaque behind the selected text.
  selectionColor: Platform.OS === 'ios' ? COLORS.primary : COLORS.header,
  maxFontSizeMultiplier: MAX_FONT_SCALE,
} satisfies TextInputProps;
