const STABLE_FRAME_COUNT = 4;

/** Waits until no element has moved or resized for `STABLE_FRAME_COUNT` frames. */
function waitForStableLayout(page) {
  return page.evaluate(async (requiredFrameCount) => {
    let previousLayout = '';
    let stableFrameCount = 0;
    while (stableFrameCount < requiredFrameCount) {
      await new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
      const layout = JSON.stringify(
        Array.from(document.querySelectorAll('div'), (element) => element.getBoundingClientRect()),
      );
      stableFrameCount = layout === previousLayout ? stableFrameCount + 1 : 0;
      previousLayout = layout;
    }
  }, STABLE_FRAME_COUNT);
}

/**
 * Lets `setTextScale` also set the `fontScale` that a phone reports, which react-native-web fixes
 * at 1. Must be called before the page loads.
 */
function emulateFontScale(page) {
  return page.route('**/index-*.js', async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replaceAll(
      'fontScale:1,',
      'fontScale:globalThis.fontScale??1,',
    );
    await route.fulfill({ contentType: 'text/javascript', body });
  });
}

/**
 * Multiplies each text's font size and line height by `scale`, as a phone's text size setting does.
 * As on a phone, icons (sized inline) and tab labels keep their size.
 */
function setTextScale(page, scale) {
  return page.evaluate((factor) => {
    const overrides = new CSSStyleSheet();
    for (const rule of Array.from(document.styleSheets).flatMap((sheet) => [...sheet.cssRules])) {
      for (const property of ['font-size', 'line-height']) {
        const value = rule.style?.getPropertyValue(property);
        if (!value?.endsWith('px')) continue;
        overrides.insertRule(
          `${rule.selectorText}:not([role="tab"] *) { ${property}: ${parseFloat(value) * factor}px }`,
          overrides.cssRules.length,
        );
      }
    }
    document.adoptedStyleSheets = [overrides];
    globalThis.fontScale = factor;
    window.visualViewport.dispatchEvent(new Event('resize'));
  }, scale);
}

module.exports = { emulateFontScale, setTextScale, waitForStableLayout };
