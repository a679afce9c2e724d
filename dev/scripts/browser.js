const fs = require("node:fs");
const path = require("node:path");
const { chromium } = require("playwright-core");

const BROWSER_NAMES = ["chromium", "chromium-browser", "google-chrome", "google-chrome-stable"];
const BROWSER_ARGS = [
  "--disable-background-networking",
  "--disable-component-update",
  "--disable-sync",
  "--disable-gpu",
];
const VIEWPORTS = { regular: { width: 390, height: 844 }, small: { width: 320, height: 568 } };
// The first load waits for Metro to bundle the app.
const LOAD_TIMEOUT_MS = 300_000;
const SWIPE_STEP_COUNT = 10;
// Chromium starts no fling from a finger that has rested this long.
const SWIPE_REST_MS = 150;

function findChromium() {
  const candidatePaths = process.env.PATH.split(path.delimiter).flatMap((directory) =>
    BROWSER_NAMES.map((name) => path.join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH || candidatePaths.find(fs.existsSync);
  if (!executablePath) throw new Error("Chromium is not on PATH; install it or set CHROMIUM_PATH.");
  return executablePath;
}

function logPreviewError(message) {
  console.error(`Error in the preview: ${message}`);
}

function launchBrowser() {
  return chromium.launch({ executablePath: findChromium(), args: BROWSER_ARGS });
}

/**
 * Opens the preview as a touch phone with its own storage, and resolves with the Playwright page.
 *
 * @param {import("playwright-core").Browser} browser
 * @param {object} options Those not listed go to browser.newContext: viewport, colorScheme,
 *   timezoneId, geolocation, permissions.
 * @param {string} options.previewUrl
 * @param {string} [options.email] Signs this user in through the real sign-in.
 * @param {Record<string, string>} [options.query] The preview's parameters, such as `now`.
 * @param {(message: string) => void} [options.onError] Gets each console error and uncaught error.
 */
async function openPreview(browser, options) {
  const { previewUrl, email, query, onError = logPreviewError, ...contextOptions } = options;
  const context = await browser.newContext({
    viewport: VIEWPORTS.regular,
    deviceScaleFactor: 2,
    hasTouch: true,
    isMobile: true,
    ...contextOptions,
  });
  context.on("weberror", (webError) => onError(webError.error().message));
  context.on("console", (message) => {
    if (message.type() === "error") onError(`${message.text()} (${message.location().url})`);
  });
  const page = await context.newPage();
  const url = new URL(previewUrl);
  for (const [name, value] of Object.entries({ overlay: "0", ...query })) {
    url.searchParams.set(name, value);
  }
  await page.goto(url.href, { timeout: LOAD_TIMEOUT_MS });
  await page.waitForFunction("window.greentagPreview !== undefined");
  if (email) {
    // Sign-in must follow the app's start-up, which ends on the Sign in screen.
    await page.getByRole("button", { name: "Sign in", exact: true }).waitFor();
    await page.evaluate((address) => globalThis.greentagPreview.signIn(address), email);
  }
  return page;
}

/** Drags one finger from start to end, both {x, y} in the viewport, with real touch events. */
async function swipeScreen(page, start, end) {
  const session = await page.context().newCDPSession(page);
  const sendTouch = (type, touchPoints) =>
    session.send("Input.dispatchTouchEvent", { type, touchPoints });
  await sendTouch("touchStart", [start]);
  for (let step = 1; step <= SWIPE_STEP_COUNT; step += 1) {
    const interpolate = (axis) =>
      start[axis] + ((end[axis] - start[axis]) * step) / SWIPE_STEP_COUNT;
    await sendTouch("touchMove", [{ x: interpolate("x"), y: interpolate("y") }]);
  }
  // The speed of the moves above varies with the machine's load, and so would a fling's distance.
  await page.waitForTimeout(SWIPE_REST_MS);
  await sendTouch("touchEnd", []);
  await session.detach();
}

module.exports = { VIEWPORTS, launchBrowser, openPreview, swipeScreen };
