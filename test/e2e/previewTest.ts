import { once } from 'node:events';
import { createServer } from 'node:http';
import { test as baseTest, expect } from '@playwright/test';
import sirv from 'sirv';

/** Drives the preview as an operator would. In page.evaluate, window.preview is the simulator. */
class AppDriver {
  constructor(readonly page) {}

  async open(scenario = 'sample') {
    await this.page.goto(`/?scenario=${scenario}`);
    await this.page.getByRole('heading', { name: 'Radios' }).waitFor();
  }

  async connect(radioName = 'Home shack') {
    await this.pressButton(new RegExp(`^${radioName},`));
    await expect(this.page.getByRole('img', { name: 'Spectrum and waterfall' })).toBeVisible();
    await expect(this.getFrequency()).not.toHaveAttribute('aria-valuetext', '0 MHz');
  }

  async openConnected(radioName = 'Home shack') {
    await this.open();
    await this.connect(radioName);
  }

  getButton(name) {
    return this.page.getByRole('button', { name, exact: true });
  }

  /** Of several matches it takes the last, which is in the topmost sheet. */
  async pressButton(name) {
    await this.getButton(name).last().click();
  }

  async openTab(name) {
    await this.page.getByRole('tab', { name, exact: true }).click();
  }

  async selectOption(name) {
    await this.page.getByRole('radio', { name, exact: true }).last().click();
  }

  async fillFields(valuesByLabel) {
    for (const [label, value] of Object.entries(valuesByLabel)) {
      await this.page.getByRole('textbox', { name: label, exact: true }).last().fill(value);
    }
  }

  async closeSheet() {
    const dialogs = this.page.getByRole('dialog');
    await expect(dialogs.last()).toBeVisible();
    const dialogCount = await dialogs.count();
    await this.pressButton('Close');
    await expect(dialogs).toHaveCount(dialogCount - 1);
  }

  getFrequency() {
    return this.page.getByRole('slider', { name: 'Frequency', exact: true });
  }

  async enterFrequency(megahertzText) {
    await this.getFrequency().click();
    for (const key of megahertzText) await this.pressButton(key === '.' ? 'Decimal point' : key);
    await this.pressButton('MHz');
  }

  /** Presses PTT and keeps holding it. Release it with page.mouse.up(). */
  async holdPtt() {
    await this.getButton('Push to talk').hover();
    await this.page.mouse.down();
    await expect(this.page.getByText('Release to stop')).toBeVisible();
  }

  async latchPtt() {
    const { x, y } = await this.getButton('Push to talk').boundingBox();
    await this.holdPtt();
    await this.page.mouse.move(x, y - 100, { steps: 4 });
    await this.page.mouse.up();
    await expect(this.page.getByText('Tap to stop')).toBeVisible();
  }
}

/** WebGL runs in software here, and at the full frame rate the waterfall starves the fake radio. */
function limitFrameRate() {
  const frameIntervalMs = 80;
  const callbacks = new Map();
  let lastHandle = 0;
  window.requestAnimationFrame = (callback) => {
    callbacks.set(++lastHandle, callback);
    return lastHandle;
  };
  window.cancelAnimationFrame = (handle) => callbacks.delete(handle);
  // Reanimated relies on callbacks running in the order of their requests.
  setInterval(() => {
    for (const [handle, callback] of [...callbacks]) {
      if (callbacks.delete(handle)) callback(performance.now());
    }
  }, frameIntervalMs);
}

export const test = baseTest.extend({
  previewUrl: [
    async ({ browserName: _browserName }, provide) => {
      const server = createServer(sirv('dist/preview', { dev: true })).listen(0, '127.0.0.1');
      await once(server, 'listening');
      await provide(`http://127.0.0.1:${server.address().port}`);
      server.close();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ previewUrl }, provide) => provide(previewUrl),
  app: async ({ page }, provide) => {
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error.stack));
    page.on('console', (message) => message.type() === 'error' && pageErrors.push(message.text()));
    await page.addInitScript(limitFrameRate);
    await provide(new AppDriver(page));
    expect(pageErrors).toEqual([]);
  },
});

export { expect };
