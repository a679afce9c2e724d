// npm run preview [-- --now=<ISO instant>] [--no-metro]: a temporary stack on free loopback ports.
const { parseArgs } = require("node:util");
const { runScript } = require("./runScript");
const { serveStack } = require("./serveStack");

runScript(async () => {
  const options = { now: { type: "string" }, "no-metro": { type: "boolean" } };
  const { values } = parseArgs({ options });
  await serveStack({ startTime: values.now, metroTargets: values["no-metro"] ? [] : ["preview"] });
});
