import { readFileSync } from 'node:fs';

import { FONT_CREDITS, OPEN_FONT_LICENSE_SECTIONS } from './fontLicenses';

it.each([
  ['CrimsonText-LICENSE.txt', FONT_CREDITS.crimsonText],
  ['MateSC-LICENSE.txt', FONT_CREDITS.mateSc],
])('quotes %s exactly', (fileName, { copyright }) => {
  const fileText = readFileSync(`assets/fonts/${fileName}`, 'utf8').replace(/\s+/g, ' ');
  const paragraphs = OPEN_FONT_LICENSE_SECTIONS.flatMap((section) => section.paragraphs);

  for (const paragraph of [copyright, ...paragraphs]) expect(fileText).toContain(paragraph);
});
