const { execSync } = require('node:child_process');
const { defineConfig } = require('@playwright/test');

function findChromium() {
  try {
    return execSync('command -v chromium || command -v chromium-browser').toString().trim();
  } catch {
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  }
}

module.exports = defineConfig({
  timeout: 120_000,
  expect: { timeout: 15_000 },
  // The fake radio runs in real time, and software WebGL takes more than one core.
  workers: 1,
  // A starved browser looks like a bad link, on which the app rightly refuses to transmit.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    isMobile: true,
    hasTouch: true,
    colorScheme: 'dark',
    actionTimeout: 30_000,
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
      args: ['--disable-gpu'],
    },
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e' },
    { name: 'screenshots', testDir: 'test/screenshots', timeout: 300_000 },
  ],
});
