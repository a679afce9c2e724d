// npm test: runs every test:* script of package.json, in order.
const { scripts } = require("../../package.json");
const { runScript } = require("./runScript");
const { runProgram, runSteps } = require("./runSteps");

runScript(async () => {
  const suiteNames = Object.keys(scripts).filter((name) => name.startsWith("test:"));
  runSteps(
    Object.fromEntries(suiteNames.map((name) => [name, () => runProgram("npm", ["run", name])])),
  );
});
