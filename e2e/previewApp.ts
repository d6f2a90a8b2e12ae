import { test as baseTest, expect, type Page } from '@playwright/test';

import type { Citation, ItemRecord } from '@/domain/records/types';

import type { Scenario } from '../dev/browser/scenario';

export const SAMPLE_IMAGE_DIRECTORY = 'dev/samples/images';

const VIEWPORTS = {
  phone: { width: 390, height: 844 },
  narrow: { width: 320, height: 640 },
  tablet: { width: 834, height: 1112 },
};

type Role = Parameters<Page['getByRole']>[0];

/** Drives the browser preview by role and accessible name. */
export class PreviewApp {
  readonly page: Page;

  constructor(page: Page) {
    this.page = page;
  }

  async openScenario(scenario: Scenario = 'samples') {
    await this.page.goto(`/?scenario=${scenario}`);
    await this.findByRole('heading', 'Platemark').waitFor();
  }

  async restartApp() {
    await this.page.reload();
    await this.findByRole('heading', 'Platemark').waitFor();
  }

  /** Searches what the user can reach: the topmost modal, else the screen. */
  findByRole(role: Role, name: string | RegExp) {
    const topLayer = this.page.locator('#root, [aria-modal="true"]').last();
    return topLayer.getByRole(role, { name, exact: true });
  }

  findText(text: string | RegExp) {
    return this.page.getByText(text).filter({ visible: true });
  }

  async pressControl(role: Role, name: string | RegExp) {
    await this.findByRole(role, name).click();
  }

  async pressButton(name: string | RegExp) {
    await this.pressControl('button', name);
  }

  async fillField(label: string, text: string) {
    await this.findByRole('textbox', label).fill(text);
  }

  async openItem(title: string) {
    await this.page.getByRole('searchbox').fill(title);
    await this.page.getByTestId('item-card').filter({ hasText: title }).first().click();
    await this.findByRole('button', 'Edit').waitFor();
  }

  /** Presses the button that opens a system picker, and picks `files`. */
  async pickFiles(buttonName: string | RegExp, files: Parameters<Page['setInputFiles']>[1]) {
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.pressButton(buttonName);
    await (await fileChooser).setFiles(files);
  }

  /** Adds records to the sample collection and restarts. Their photos show the sample drawings. */
  async storeRecords(records: ItemRecord[], citations: Citation[] = []) {
    await this.page.evaluate(
      async (data) => {
        const { repositories, photoStorage } = window.preview;
        const sampleNames = (await photoStorage.listFileNames())
          .filter((name) => !name.includes('thumb'))
          .sort();
        for (const [index, photo] of data.records.flatMap((record) => record.photos).entries()) {
          const bytes = await photoStorage.readFile(sampleNames[index % sampleNames.length]);
          await photoStorage.writeFile(photo.fileName, bytes);
          await photoStorage.writeFile(photo.thumbnailName, bytes);
        }
        for (const citation of data.citations) await repositories.citations.putCitation(citation);
        await repositories.items.insertRecords(data.records);
      },
      { records, citations },
    );
    await this.restartApp();
  }

  readCollection() {
    return this.page.evaluate(() => window.preview.repositories.collection.readCollection());
  }

  listPhotoFiles() {
    return this.page.evaluate(() => window.preview.photoStorage.listFileNames());
  }

  /** Writes screenshots/NAME.png, and checks that every control on the screen has a name. */
  async captureScreen(name: string) {
    await this.page.waitForFunction(() =>
      [...document.images].every(
        (image) =>
          image.complete ||
          !image.checkVisibility() ||
          image.getBoundingClientRect().top > innerHeight,
      ),
    );
    // Leaves time for the layout passes that follow a measurement.
    await this.page.waitForTimeout(250);
    await this.page.screenshot({ path: `screenshots/${name}.png` });
    const accessibilityTree = await this.page.locator('body').ariaSnapshot();
    expect(accessibilityTree).not.toMatch(
      /- (button|checkbox|radio|switch|tab|textbox|searchbox)\b(?! ")/,
    );
  }

  /** Also captures the screen at 320 pt and at tablet width. */
  async captureAllWidths(name: string) {
    for (const size of ['narrow', 'tablet', 'phone'] as const) {
      await this.page.setViewportSize(VIEWPORTS[size]);
      await this.captureScreen(size === 'phone' ? name : `${name}.${size}`);
    }
  }
}

/** Every browser test fails on a console error and on any request to another origin. */
export const test = baseTest.extend<{ app: PreviewApp }>({
  app: async ({ page, context, baseURL }, runTest) => {
    const faults: string[] = [];
    page.on('pageerror', (error) => faults.push(`Uncaught error: ${error.stack}`));
    page.on('console', (message) => {
      if (message.type() === 'error') faults.push(`Console error: ${message.text()}`);
    });
    await context.route(
      (url) => url.origin !== baseURL,
      (route) => {
        faults.push(`Request to another origin: ${route.request().url()}`);
        return route.abort();
      },
    );
    await runTest(new PreviewApp(page));
    expect(faults).toEqual([]);
  },
});
