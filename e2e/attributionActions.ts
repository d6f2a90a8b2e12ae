import type { PreviewApp } from './previewApp';

/** The sample item that has comparisons. */
export const SAMPLE_TITLE = 'Guiana sive Amazonum Regio';

export async function openWorkspace(app: PreviewApp, title: string) {
  await app.openItem(title);
  await app.pressButton('Attribution');
  await app.pressButton('Open Workspace');
}
