import { launchApp } from "./launchApp";

export { selectHasStarted, terminateStore, waitForState } from "./launchApp";

const runningApps = new Set();

afterEach(async () => {
  await Promise.all([...runningApps].map((app) => app.stop()));
});

/**
 * Launches the app on the storage of `deviceServices`, and stops it after the test. `restart()`
 * resolves with a new app on the same storage.
 */
export async function startApp(deviceServices) {
  const launchedApp = await launchApp(deviceServices);
  const app = {
    ...launchedApp,
    async stop() {
      runningApps.delete(app);
      await launchedApp.stop();
    },
    async restart() {
      await app.stop();
      return startApp(deviceServices);
    },
  };
  runningApps.add(app);
  return app;
}
