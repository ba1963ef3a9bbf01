import { test as previewTest } from '../e2e/previewTest';

const TRANSITION_MS = 500;
const PHONE = { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 24 } };
const DEVICES = {
  phone: PHONE,
  small: { viewport: { width: 360, height: 640 }, insets: { top: 24 } },
  large: { viewport: { width: 430, height: 932 }, insets: { top: 59, bottom: 34 } },
  landscape: { viewport: { width: 844, height: 390 }, insets: { left: 47, right: 47, bottom: 21 } },
  tablet: { viewport: { width: 1180, height: 820 }, insets: { top: 24, bottom: 20 } },
  'large-text': { ...PHONE, textScalePercent: 150 },
};

const deviceName = process.env.DEVICE ?? 'phone';
const { viewport, insets, textScalePercent = 100 } = DEVICES[deviceName];

/** capture(name) writes screenshots/<device>/<name>.<theme>.png in both themes. */
export const test = previewTest.extend({
  viewport,
  deviceScaleFactor: Number(process.env.SCALE ?? 1),
  capture: async ({ page }, provide) => {
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.addInitScript((percent) => {
      addEventListener(
        'DOMContentLoaded',
        () => (document.body.style.textSizeAdjust = `${percent}%`),
      );
    }, textScalePercent);

    await provide(async (name) => {
      for (const colorScheme of ['light', 'dark']) {
        await page.emulateMedia({ colorScheme });
        await page.waitForTimeout(TRANSITION_MS);
        await page.screenshot({ path: `screenshots/${deviceName}/${name}.${colorScheme}.png` });
      }
    });
  },
});
