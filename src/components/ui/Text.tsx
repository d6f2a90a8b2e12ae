import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

const VARIANT_CLASSES = {
  display: 'font-caps text-[28px] leading-[34px]',
  screenTitle: 'font-caps text-[22px] leading-[28px]',
  heading: 'font-caps text-[20px] leading-[24px]',
  button: 'font-caps text-[18px] leading-[22px]',
  label: 'font-caps text-[15px] leading-[19px]',
  badge: 'font-caps text-[14px] leading-[18px]',
  itemTitle: 'font-serif-semibold text-[27px] leading-[31px]',
  cardTitle: 'font-serif-semibold text-[18px] leading-[21px]',
  strong: 'font-serif-semibold text-[17px] leading-[22px]',
  body: 'font-serif text-[17px] leading-[22px]',
  bodyItalic: 'font-serif-italic text-[17px] leading-[22px]',
  secondary: 'font-serif text-[15px] leading-[19px]',
  secondaryItalic: 'font-serif-italic text-[15px] leading-[19px]',
  secondaryStrong: 'font-serif-semibold text-[15px] leading-[19px]',
};
export type TextVariant = keyof typeof VARIANT_CLASSES;

const COLOR_CLASSES = {
  text: 'text-text',
  muted: 'text-muted',
  heading: 'text-heading',
  primary: 'text-primary',
  warning: 'text-warning',
  danger: 'text-danger',
  surface: 'text-surface',
  header: 'text-header',
};
export type TextColor = keyof typeof COLOR_CLASSES;

const DEFAULT_COLORS: Partial<Record<TextVariant, TextColor>> = {
  heading: 'heading',
  label: 'heading',
  secondary: 'muted',
  secondaryItalic: 'muted',
};

export const MAX_FONT_SCALE = 2;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: TextColor;
}

/** `className` is for layout only. `variant` sets the face and size, and `color` the color. */
export function Text({ variant = 'body', color, className = '', ...props }: TextProps): ReactNode {
  const colorClass = COLOR_CLASSES[color ?? DEFAULT_COLORS[variant] ?? 'text'];
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      // React Native maps `aria-live` on a View, but not on a Text.
      accessibilityLiveRegion={props['aria-live'] === 'polite' ? 'polite' : undefined}
      className={`${VARIANT_CLASSES[variant]} ${colorClass} ${className}`}
      {...props}
    />
  );
}
