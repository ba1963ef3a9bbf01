import { test as previewTest } from '../e2e/previewTest';

const TRANSITION_MS = 500;
const PHONE = { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 24 } };
const DEVICES = {
  phone: PHONE,
  small: { viewport: { width: 360, height: 640 }, insets: { top: 24 } },
  large: { viewport: { width: 430, height: 932 }, insets: { top: 59, bottom: 34 } },
  landscape: { viewport: { width: 844, height: 390 }, insets: { left: 47, right: 47, bottom: 21 } },
  tablet: { viewport: { width: 1180, height: 820 }, insets: { top: 24, bottom: 20 } },
  'large-text': { ...PHONE, textScale: 1.5 },
};

const deviceName = process.env.DEVICE ?? 'phone';
const { viewport, insets, textScale } = DEVICES[deviceName];

/** Scales text as a phone does. react-native-web drops the limiting props, so React supplies them. */
function emulateTextScale(textScale) {
  const getMaxScale = (element) => {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
    for (let fiber = element[fiberKey]?.return; fiber && !fiber.stateNode; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
    }
    return Infinity;
  };
  new MutationObserver(() => {
    for (const element of document.querySelectorAll('[dir]:not([style*="text-size-adjust"])')) {
      element.style.textSizeAdjust = `${100 * Math.min(textScale, getMaxScale(element))}%`;
    }
  }).observe(document, { childList: true, subtree: true });
}

/** capture(name) writes screenshots/<device>/<name>.<theme>.png in both themes. */
export const test = previewTest.extend({
  viewport,
  deviceScaleFactor: Number(process.env.SCALE ?? 1),
  capture: async ({ page }, provide) => {
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
    if (textScale) await page.addInitScript(emulateTextScale, textScale);

    await provide(async (name) => {
      for (const colorScheme of ['light', 'dark']) {
        await page.emulateMedia({ colorScheme });
        await page.waitForTimeout(TRANSITION_MS);
        await page.screenshot({ path: `screenshots/${deviceName}/${name}.${colorScheme}.png` });
      }
    });
  },
});
