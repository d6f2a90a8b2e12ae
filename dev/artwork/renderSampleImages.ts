import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { chromium, type Page } from '@playwright/test';

import { SVG_DEFINITIONS } from './paper';
import { drawPortolanBack, drawPortolanFront } from './portolanSheets';
import {
  drawAfrica,
  drawBritishIsles,
  drawEastIndies,
  drawGuiana,
  drawIceland,
  drawItaly,
  drawPacific,
} from './regionalSheets';
import { type Box, INK, SHEET_HEIGHT, SHEET_WIDTH } from './svg';
import { drawArctic, drawDoubleHemisphere, drawOvalWorld } from './worldSheets';
import { findChromiumPath } from '../../e2e/findChromiumPath';

interface ImageDefinition {
  name: string;
  drawSheet: () => string;
  crop?: Box;
}

const OUTPUT_DIRECTORY = path.join(__dirname, '../samples/images');
const CROP_WIDTH = 600;
const THUMBNAIL_WIDTH = 480;
const MAX_BYTES = { sheet: 220_000, crop: 42_000, thumbnail: 33_000 };
const JPEG_QUALITIES = [78, 72, 66, 60, 55, 50, 46, 42, 38, 34, 30];

const IMAGES: ImageDefinition[] = [
  { name: 'world', drawSheet: drawOvalWorld },
  { name: 'hemispheres', drawSheet: drawDoubleHemisphere },
  { name: 'arctic', drawSheet: drawArctic },
  { name: 'pacific', drawSheet: drawPacific },
  { name: 'iceland', drawSheet: drawIceland },
  { name: 'italy', drawSheet: drawItaly },
  { name: 'british-isles', drawSheet: drawBritishIsles },
  { name: 'guiana', drawSheet: drawGuiana },
  { name: 'guiana-cartouche', drawSheet: drawGuiana, crop: [870, 68, 500, 375] },
  { name: 'guiana-border', drawSheet: drawGuiana, crop: [0, 765, 420, 315] },
  { name: 'africa', drawSheet: drawAfrica },
  { name: 'africa-cartouche', drawSheet: drawAfrica, crop: [35, 660, 480, 360] },
  { name: 'east-indies', drawSheet: drawEastIndies },
  { name: 'east-indies-border', drawSheet: drawEastIndies, crop: [0, 765, 420, 315] },
  { name: 'portolan', drawSheet: drawPortolanFront },
  { name: 'portolan-back', drawSheet: drawPortolanBack },
  { name: 'portolan-loss', drawSheet: drawPortolanFront, crop: [1040, 810, 360, 270] },
  { name: 'portolan-stain', drawSheet: drawPortolanFront, crop: [930, 0, 400, 300] },
  { name: 'portolan-toning', drawSheet: drawPortolanFront, crop: [170, 783, 360, 270] },
];

function createFontFace(variant: string, fontStyle: string): string {
  const fontPath = require.resolve(
    `@expo-google-fonts/crimson-text/${variant}/CrimsonText_${variant}.ttf`,
  );
  return `@font-face { font-family: Crimson; font-style: ${fontStyle}; src: url(data:font/ttf;base64,${readFileSync(fontPath, 'base64')}) }`;
}

const STYLE_SHEET = `<style>
  ${createFontFace('600SemiBold', 'normal')} ${createFontFace('600SemiBold_Italic', 'italic')}
  body { margin: 0; font-family: Crimson } body > * { display: block; width: 100vw; height: 100vh }
</style>`;

/** Writes the page as a JPEG at the highest of JPEG_QUALITIES that fits in `maxBytes`. */
async function writeJpeg(page: Page, fileName: string, maxBytes: number): Promise<void> {
  for (const quality of JPEG_QUALITIES) {
    const jpeg = await page.screenshot({ type: 'jpeg', quality });
    if (jpeg.length <= maxBytes) {
      writeFileSync(path.join(OUTPUT_DIRECTORY, fileName), jpeg);
      console.log(`${fileName}: ${jpeg.length} bytes at quality ${quality}`);
      return;
    }
  }
  throw new Error(`${fileName} exceeds maxBytes (${maxBytes}) at every quality`);
}

async function renderImage(page: Page, { name, drawSheet, crop }: ImageDefinition): Promise<void> {
  const viewBox: Box = crop ?? [0, 0, SHEET_WIDTH, SHEET_HEIGHT];
  const aspectRatio = viewBox[2] / viewBox[3];
  const width = crop ? CROP_WIDTH : SHEET_WIDTH;
  await page.setViewportSize({ width, height: Math.round(width / aspectRatio) });
  await page.setContent(
    `${STYLE_SHEET}<svg viewBox="${viewBox}" fill="${INK}" stroke-linejoin="round">${SVG_DEFINITIONS}${drawSheet()}</svg>`,
  );
  await page.evaluate('document.fonts.ready');

  // The filters are slow, so the SVG is rasterized once and each JPEG is encoded from that bitmap.
  const png = await page.screenshot({ timeout: 120_000 });
  await page.setContent(
    `${STYLE_SHEET}<img src="data:image/png;base64,${png.toString('base64')}">`,
  );
  await writeJpeg(page, `${name}.jpg`, crop ? MAX_BYTES.crop : MAX_BYTES.sheet);
  await page.setViewportSize({
    width: THUMBNAIL_WIDTH,
    height: Math.round(THUMBNAIL_WIDTH / aspectRatio),
  });
  await writeJpeg(page, `${name}.thumb.jpg`, MAX_BYTES.thumbnail);
}

/** Renders the images listed in `names`, or all of them if `names` is empty. */
async function renderSampleImages(names: string[]): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromiumPath() });
  try {
    const page = await browser.newPage();
    for (const image of IMAGES) {
      if (names.length === 0 || names.includes(image.name)) await renderImage(page, image);
    }
  } finally {
    await browser.close();
  }
}

void renderSampleImages(process.argv.slice(2));
