// npm run screenshots [-- <pattern>]: renders the scenes whose names match into screenshots/.
const fs = require("node:fs");
const path = require("node:path");
const { launchBrowser } = require("../scripts/browser");
const { ROOT_DIRECTORY } = require("../scripts/paths");
const { runScript } = require("../scripts/runScript");
const { seedTestLogins } = require("../scripts/seed");
const { startStack } = require("../scripts/stack/startStack");
const { SAM_EMAIL } = require("./AppDriver");
const { captureScene } = require("./captureScene");
const { SCENES } = require("./scenes");
const { exportPreview, servePreview } = require("./staticPreview");

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, "screenshots");
// A Tuesday, 7:30 AM in Riverton.
const START_TIME = "2027-03-02T15:30:00Z";
// After the times that the server stamps while it seeds.
const APP_START_TIME = "2027-03-02T15:40:00Z";
const WORKER_COUNT = 6;

/** Seeds the test logins, and waits until a poll has read the inspector's reply to Sam. */
async function seedStack(stack) {
  await seedTestLogins(stack);
  const session = await stack.signIn({ email: SAM_EMAIL });
  await session.sendRequest("POST", "/sync/refresh");
  await session.waitForEntity("messages", ({ body }) => body.startsWith("Both sides"));
}

function removeOldScreenshots(namePattern) {
  fs.mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  fs.readdirSync(OUTPUT_DIRECTORY)
    .filter((fileName) => namePattern.test(fileName.split(".")[0]))
    .forEach((fileName) => fs.rmSync(path.join(OUTPUT_DIRECTORY, fileName)));
}

/** Resolves with the names of the scenes that have problems. */
async function captureScenes(scenes, environment) {
  const sceneIterator = scenes.values();
  const failedNames = [];

  async function runWorker() {
    for (const scene of sceneIterator) {
      const problems = await captureScene(scene, environment);
      console.log(
        [`${problems.length > 0 ? "FAIL" : "ok  "} ${scene.name}`, ...problems].join("\n  "),
      );
      if (problems.length > 0) failedNames.push(scene.name);
    }
  }

  await Promise.all(Array.from({ length: WORKER_COUNT }, runWorker));
  return failedNames;
}

runScript(async () => {
  const namePattern = new RegExp(process.argv[2] ?? "");
  const scenes = SCENES.filter(({ name }) => namePattern.test(name));
  if (scenes.length === 0) throw new Error(`No scene name matches ${namePattern}`);

  console.log("Exporting the preview and starting a stack...");
  const stack = await startStack({ startTime: START_TIME });
  let server;
  let browser;
  try {
    await Promise.all([exportPreview(), seedStack(stack)]);
    server = await servePreview(stack);
    browser = await launchBrowser();
    removeOldScreenshots(namePattern);
    const environment = { browser, stack, startTime: APP_START_TIME, directory: OUTPUT_DIRECTORY };
    const failedNames = await captureScenes(scenes, environment);
    if (failedNames.length > 0) throw new Error(`Scenes with problems: ${failedNames.join(", ")}`);
    console.log(`Saved ${scenes.length} scenes in screenshots/`);
  } finally {
    await browser?.close();
    server?.close();
    await stack.stop();
  }
});
