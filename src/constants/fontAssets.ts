import crimsonTextItalic from '@assets/fonts/CrimsonText-Italic.ttf';
import crimsonTextRegular from '@assets/fonts/CrimsonText-Regular.ttf';
import crimsonTextSemiBold from '@assets/fonts/CrimsonText-SemiBold.ttf';
import mateScRegular from '@assets/fonts/MateSC-Regular.ttf';

import { FONT_FAMILIES } from './theme';

export const FONT_ASSETS = {
  [FONT_FAMILIES.caps]: mateScRegular,
  [FONT_FAMILIES.serif]: crimsonTextRegular,
  [FONT_FAMILIES['serif-italic']]: crimsonTextItalic,
  [FONT_FAMILIES['serif-semibold']]: crimsonTextSemiBold,
};
