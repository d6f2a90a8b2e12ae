import type { PreviewApp } from './previewApp';

const DRAG_STEP_COUNT = 12;
const DRAG_STEP_DELAY_MS = 40;

/** Opens the Provenance screen of the item `title` from the Dashboard. */
export async function openProvenance(app: PreviewApp, title: string) {
  await app.openItem(title);
  await app.pressButton('Provenance & References');
  await app.pressButton('Open Provenance');
  await app.findByRole('button', 'Add a source').waitFor();
}

/** Drags the entry `source` over `targetSource` and leaves the mouse button down. */
export async function dragEntry(app: PreviewApp, source: string, targetSource: string) {
  const handle = app.findByRole('button', `Reorder ${source}`);
  await handle.hover();
  const start = (await handle.boundingBox())!;
  const target = (await app.findByRole('button', `Reorder ${targetSource}`).boundingBox())!;
  await app.page.mouse.down();
  // The list reads the pointer once a frame, so the drag has to last several frames.
  for (let step = 1; step <= DRAG_STEP_COUNT; step++) {
    const offset = ((target.y - start.y) * step) / DRAG_STEP_COUNT;
    await app.page.mouse.move(start.x + start.width / 2, start.y + start.height / 2 + offset);
    await app.page.waitForTimeout(DRAG_STEP_DELAY_MS);
  }
}
