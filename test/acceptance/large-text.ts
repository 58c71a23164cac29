import type { Page } from '@playwright/test';

/** Runs in the page. The web drops a text's scaling props, so they are read from its component. */
function scaleEveryText(fontScale: number) {
  function scaleOf(element) {
    const internal = (name) => element[Object.keys(element).find((key) => key.startsWith(name))];
    let fiber = internal('__reactFiber');
    if (fiber && fiber.memoizedProps !== internal('__reactProps')) fiber = fiber.alternate;
    while ((fiber = fiber?.return) && typeof fiber.type !== 'string') {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return Math.min(fontScale, maxFontSizeMultiplier);
    }
    return fontScale;
  }

  const sheet = new CSSStyleSheet();
  sheet.insertRule(`[style*="--scale"] {
    font-size: calc(var(--size) * var(--scale)) !important;
    line-height: calc(var(--leading) * var(--scale)) !important;
  }`);
  document.adoptedStyleSheets.push(sheet);

  const observer = new MutationObserver(() => {
    for (const text of document.querySelectorAll<HTMLElement>('[style*="font-size"]:not(svg *)')) {
      text.style.setProperty('--scale', `${scaleOf(text)}`);
      text.style.setProperty('--size', text.style.fontSize);
      text.style.setProperty('--leading', text.style.lineHeight);
    }
    observer.takeRecords();
  });
  observer.observe(document, { subtree: true, childList: true, characterData: true });
}

/**
 * A phone's text size setting, which react-native-web fixes at 1: each text grows within its own
 * limit, and `useWindowDimensions` reports the scale. Call it before the launch.
 */
export async function setTextSize(page: Page, fontScale: number) {
  await page.addInitScript(scaleEveryText, fontScale);
  await page.route(`${process.env.APP_URL}/**/*.js`, async (route) => {
    const script = await (await route.fetch()).text();
    const body = script.replaceAll('{fontScale:1,', `{fontScale:${fontScale},`);
    await route.fulfill({ body, contentType: 'text/javascript; charset=utf-8' });
  });
}
