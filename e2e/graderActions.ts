import type { PreviewApp } from './previewApp';

/** Opens the Condition Grader of the item named `title` from the Dashboard. */
export async function openGrader(app: PreviewApp, title: string) {
  await app.openItem(title);
  await app.pressButton('Condition');
  await app.pressButton('Open Condition Grader');
}
