// npm run test:faults. Babel compiles the app's modules, which only a bundler could load otherwise.
require("@babel/register")({ ignore: [/node_modules/, /dev\/scripts/], cache: false });
const { setMaxListeners } = require("node:events");
const { runScript } = require("../../dev/scripts/runScript");
const { runFaultTest } = require("./faultRun");
const { parseOptions } = require("./options");

// Each concurrent request and retry timer of a session listens to its one AbortSignal.
setMaxListeners(100);

runScript(async () => {
  const hasPassed = await runFaultTest(parseOptions(process.argv.slice(2), process.env));
  process.exit(hasPassed ? 0 : 1);
});
