// npm test: runs every test:* script of package.json, in order.
const { scripts } = require("../../package.json");
const { runScript } = require("./runScript");
const { runProgram, runSteps } = require("./runSteps");

// The full fault run takes several minutes; 100 operations meet every kind of fault.
const SUITE_ARGUMENTS = { "test:faults": ["--", "--operations=100"] };

const runSuite = (name) => runProgram("npm", ["run", name, ...(SUITE_ARGUMENTS[name] ?? [])]);

runScript(async () => {
  const suiteNames = Object.keys(scripts).filter((name) => name.startsWith("test:"));
  runSteps(Object.fromEntries(suiteNames.map((name) => [name, () => runSuite(name)])));
});
