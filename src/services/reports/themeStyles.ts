import { COLORS, FONT_FAMILIES, GRADE_COLORS } from '@/constants/theme';
import { html, type Html } from '@/domain/reports/html';
import { PAGE_MARGINS, type PaperSize } from '@/domain/reports/paper';
import type { ReportFont } from '@/platform/printing/reportPrinter';

/** Declares the fonts, the page box, and each design token as a CSS variable of the same name. */
export function renderThemeStyles(fonts: ReportFont[], { width, height }: PaperSize): Html {
  const { top, right, bottom, left } = PAGE_MARGINS;
  const variables = [
    ...Object.entries({ ...COLORS, ...GRADE_COLORS }).map(
      ([name, color]) => `--${name}: ${color};`,
    ),
    ...Object.entries(FONT_FAMILIES).map(([name, family]) => `--${name}: ${family}, serif;`),
  ];
  // The rules contain no quotation marks, because `html` would escape them.
  const rules = [
    ...fonts.map(formatFontFace),
    `@page { size: ${width}pt ${height}pt; margin: ${top}pt ${right}pt ${bottom}pt ${left}pt; }`,
    `:root { ${variables.join(' ')} }`,
  ];
  return html`<style>
    ${rules}
  </style>`;
}

/** `swap` keeps the text visible if the page is printed before the font is decoded. */
function formatFontFace({ family, base64 }: ReportFont): string {
  return `@font-face {
    font-family: ${family};
    font-display: swap;
    src: url(data:font/ttf;base64,${base64});
  }`;
}
