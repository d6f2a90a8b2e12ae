import {
  createRandom,
  drawLine,
  formatFrame,
  INK,
  PAPER,
  repeatMarkup,
  SHEET_HEIGHT,
  SHEET_WIDTH,
} from './svg';

const FILTER_REGION = `filterUnits="userSpaceOnUse" x="0" y="0" width="${SHEET_WIDTH}" height="${SHEET_HEIGHT}" color-interpolation-filters="sRGB"`;

/** The patterns, gradients and filters that the drawings reference by id. */
export const SVG_DEFINITIONS = `<defs>
  <pattern id="hatching" width="8" height="3.5" patternUnits="userSpaceOnUse">
    <rect width="8" height=".9" fill="${INK}" opacity=".8"/>
  </pattern>
  <pattern id="ripples" width="22" height="14" patternUnits="userSpaceOnUse">
    ${drawLine('M1 4q3-2 5 0t5 0M12 11q3-2 5 0t4 0', INK, 0.7, 'opacity=".24"')}
  </pattern>
  <radialGradient id="cloud" cy=".1" r=".9">
    <stop offset=".3" stop-color="${PAPER}"/><stop offset=".65" stop-color="#9db4c0"/>
    <stop offset="1" stop-color="#2f5578"/>
  </radialGradient>
  <filter id="blur" ${FILTER_REGION}><feGaussianBlur stdDeviation="11"/></filter>
  <filter id="mottling" ${FILTER_REGION}>
    <feTurbulence type="fractalNoise" baseFrequency=".006 .009" numOctaves="5" seed="4"/>
    <feComponentTransfer><feFuncA type="linear" slope="2.2" intercept="-.7"/></feComponentTransfer>
    <feComposite in="SourceGraphic" operator="in"/>
  </filter>
  <filter id="wear" ${FILTER_REGION}>
    <feTurbulence type="fractalNoise" baseFrequency=".035 .05" numOctaves="5" seed="8"/>
    <feComponentTransfer><feFuncA type="linear" slope="2" intercept="-.65"/></feComponentTransfer>
    <feComposite in="SourceGraphic" operator="in"/>
  </filter>
  <filter id="roughEdge" ${FILTER_REGION}>
    <feTurbulence type="fractalNoise" baseFrequency=".025" numOctaves="4"/>
    <feDisplacementMap in="SourceGraphic" scale="30" xChannelSelector="R" yChannelSelector="G"/>
    <feGaussianBlur stdDeviation=".8"/>
  </filter>
</defs>`;

/** Draws the worn color, mottling, darkened edges and foxing that cover a whole sheet. */
export function drawAging(tint: string, seed: number): string {
  const getRandom = createRandom(seed);
  const foxing = repeatMarkup(
    60,
    () =>
      `<circle cx="${getRandom() * SHEET_WIDTH}" cy="${getRandom() * SHEET_HEIGHT}" r="${1 + getRandom() * 3.5}" opacity="${getRandom() * 0.35}"/>`,
  );
  return `<path d="${formatFrame(0)}" fill="#ecdcb8" opacity=".27" filter="url(#wear)"/>
  <g style="mix-blend-mode:multiply">
    <path d="${formatFrame(0)}" fill="${tint}"/>
    <path d="${formatFrame(0)}" fill="#c9a468" opacity=".22" filter="url(#mottling)"/>
    ${drawLine(formatFrame(0), '#b08546', 22, 'opacity=".4" filter="url(#blur)"')}
    <g fill="#a06a2c" filter="url(#roughEdge)">${foxing}</g></g>`;
}

/** Draws `layers` on aged paper with a plate mark and a centerfold. */
export function drawPrintedSheet(layers: string[], tint = '#fcf5e4'): string {
  const content = layers.join('');
  const fold = `M${SHEET_WIDTH / 2} 0v${SHEET_HEIGHT}`;
  return [
    `<path d="${formatFrame(0)}" fill="${PAPER}"/>`,
    content,
    drawLine(formatFrame(22), '#8a6c42', 2, 'opacity=".35"') +
      drawLine(formatFrame(24), '#fff', 1.5),
    drawLine(fold, '#7a5628', 16, 'opacity=".22" filter="url(#blur)"'),
    drawLine(fold, INK, 1.2, 'opacity=".3"'),
    drawLine(fold, '#fff', 1.6, 'opacity=".35" transform="translate(2)"'),
    drawAging(tint, layers.length),
  ].join('');
}
