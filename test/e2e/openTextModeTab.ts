import { expect } from './previewTest';

/** Waits for the pager, because a click during its transition scrolls the page sideways. */
export async function openTextModeTab(app, name) {
  await app.openTab(name);
  await expect(app.getButton('Clear text')).toBeInViewport({ ratio: 0.9 });
}
