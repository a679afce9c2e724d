const { setTimeout: sleep } = require("node:timers/promises");

/**
 * Resolves with the first truthy value of getValue. An error from getValue ends the wait.
 *
 * @param {() => any} getValue
 * @param {{description?: string, timeoutMs?: number, intervalMs?: number}} [options]
 */
async function waitUntil(getValue, options = {}) {
  const { description = String(getValue), timeoutMs = 60_000, intervalMs = 100 } = options;
  const deadline = Date.now() + timeoutMs;
  while (Date.now() < deadline) {
    const value = await getValue();
    if (value) return value;
    await sleep(intervalMs);
  }
  throw new Error(`Timed out after ${timeoutMs} ms waiting for ${description}`);
}

module.exports = { waitUntil };
