// npm run lint: every linter, the type check of the server, and the generated API files.
const fs = require("node:fs");
const { OPENAPI_PATH, renderOpenApi, runTypeGenerator } = require("./openApi");
const { SERVER_DIRECTORY, getNodeProgram, getPythonProgram } = require("./paths");
const { runScript } = require("./runScript");
const { runProgram, runSteps } = require("./runSteps");

function checkOpenApiFile() {
  const isCurrent = fs.readFileSync(OPENAPI_PATH, "utf8") === renderOpenApi();
  if (!isCurrent) console.error("server/openapi.json is stale; run `npm run generate:api`.");
  return isCurrent;
}

runScript(async () => {
  runSteps({
    ESLint: () => runProgram(getNodeProgram("eslint"), [".", "--max-warnings=0"]),
    Prettier: () => runProgram(getNodeProgram("prettier"), ["--check", "."]),
    "ruff check": () => runProgram(getPythonProgram("ruff"), ["check", "."]),
    "ruff format": () => runProgram(getPythonProgram("ruff"), ["format", "--check", "."]),
    mypy: () => runProgram(getPythonProgram("mypy"), [], { cwd: SERVER_DIRECTORY }),
    "server/openapi.json": checkOpenApiFile,
    "api/schema.d.ts": () => runTypeGenerator("--check"),
  });
});
