const path = require("node:path");
const { VIEWPORTS, openPreview } = require("../scripts/browser");
const { AppDriver } = require("./AppDriver");
const { auditPage } = require("./auditPage");

const STEP_TIMEOUT_MS = 60_000;
// Covers a sheet's fade and an animated scroll.
const SETTLE_DELAY_MS = 400;
// Each variant changes one thing: a resize can make react-native-web miss a change of scheme.
const VARIANTS = [
  { viewport: VIEWPORTS.regular, colorScheme: "light" },
  { viewport: VIEWPORTS.regular, colorScheme: "dark" },
  { viewport: VIEWPORTS.small, colorScheme: "dark" },
  { viewport: VIEWPORTS.small, colorScheme: "light" },
];

async function waitForPaint() {
  await document.fonts.ready;
  await new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
}

/** Saves each variant of page, and resolves with the problems that auditPage finds. */
async function captureVariants(page, pathPrefix, focusLocator) {
  const problems = [];
  for (const { viewport, colorScheme } of VARIANTS) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize(viewport);
    await page.waitForTimeout(SETTLE_DELAY_MS);
    await focusLocator?.evaluate((node) => node.scrollIntoView({ block: "center" }));
    problems.push(...(await page.evaluate(auditPage)));
    await page.evaluate(waitForPaint);
    const filePath = `${pathPrefix}.${viewport.width}.${colorScheme}.png`;
    await page.screenshot({ path: filePath, animations: "disabled" });
  }
  return problems;
}

/**
 * Runs scene in a phone of its own and saves its variants. Resolves with its problems.
 *
 * @param {object} scene
 * @param {(app: AppDriver) => Promise<{page?, focusLocator?} | void>} scene.run May return another
 *   page to capture, or a locator to scroll into view.
 */
async function captureScene({ name, fontScale, run }, { browser, stack, startTime, directory }) {
  const errorMessages = [];
  const page = await openPreview(browser, {
    previewUrl: stack.previewUrl,
    query: { now: startTime, fontScale },
    timezoneId: "America/Los_Angeles",
    locale: "en-US",
    onError: (message) => errorMessages.push(message),
  });
  page.setDefaultTimeout(STEP_TIMEOUT_MS);
  const app = new AppDriver(page, stack);
  const pathPrefix = path.join(directory, name);
  try {
    const target = await run(app);
    const problems = await captureVariants(target?.page ?? page, pathPrefix, target?.focusLocator);
    const unexpectedMessages = errorMessages.filter(
      (message) => !app.expectedErrorPatterns.some((pattern) => pattern.test(message)),
    );
    return [...new Set([...problems, ...unexpectedMessages])];
  } catch (error) {
    await page.screenshot({ path: `${pathPrefix}.error.png` });
    return [error.message, ...errorMessages];
  } finally {
    await page.context().close();
  }
}

module.exports = { captureScene };
