const { spawnSync } = require("node:child_process");
const { ROOT_DIRECTORY } = require("./paths");

/** Runs a program with its output shown, and returns whether it succeeded. */
function runProgram(command, args, options) {
  const spawnOptions = { cwd: ROOT_DIRECTORY, stdio: "inherit", ...options };
  const { status, error } = spawnSync(command, args, spawnOptions);
  if (error) throw error;
  return status === 0;
}

/**
 * Runs every step, also after one has failed, and then throws if any did.
 *
 * @param {Record<string, () => boolean>} steps
 */
function runSteps(steps) {
  const failedNames = [];
  for (const [name, runStep] of Object.entries(steps)) {
    console.log(`\n== ${name}`);
    if (!runStep()) failedNames.push(name);
  }
  if (failedNames.length > 0) throw new Error(`\nFailed: ${failedNames.join(", ")}`);
}

module.exports = { runProgram, runSteps };
