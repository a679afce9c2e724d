// npm run generate:api: writes server/openapi.json from the routes, and api/schema.d.ts from it.
const fs = require("node:fs");
const { OPENAPI_PATH, renderOpenApi, runTypeGenerator } = require("./openApi");
const { runScript } = require("./runScript");

runScript(async () => {
  fs.writeFileSync(OPENAPI_PATH, renderOpenApi());
  if (!runTypeGenerator()) throw new Error("openapi-typescript failed");
});
