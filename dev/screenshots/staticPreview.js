const { execFile } = require("node:child_process");
const { once } = require("node:events");
const fs = require("node:fs");
const http = require("node:http");
const path = require("node:path");
const { promisify } = require("node:util");
const { CACHE_DIRECTORY, DEV_DIRECTORY, getNodeProgram } = require("../scripts/paths");
const { EXPO_ENVIRONMENT } = require("../scripts/stack/processDefinitions");

const EXPORT_DIRECTORY = path.join(CACHE_DIRECTORY, "preview-export");
// Metro's cache does not notice a changed EXPO_PUBLIC_ variable, so the export holds constant
// placeholders, and the server substitutes the stack's URLs.
const API_PLACEHOLDER = "http://api.invalid";
const FAKES_PLACEHOLDER = "http://fakes.invalid";
const CONTENT_TYPES = {
  ".html": "text/html",
  ".js": "text/javascript",
  ".wasm": "application/wasm",
};

/** Exports the preview as a production bundle, which loads much faster than Metro's. */
async function exportPreview() {
  const args = ["export", "--platform", "web", "--output-dir", EXPORT_DIRECTORY];
  await promisify(execFile)(getNodeProgram("expo"), args, {
    cwd: path.join(DEV_DIRECTORY, "preview"),
    env: {
      ...process.env,
      ...EXPO_ENVIRONMENT,
      EXPO_PUBLIC_API_URL: API_PLACEHOLDER,
      EXPO_PUBLIC_DEV_INBOX_URL: `${FAKES_PLACEHOLDER}/inbox`,
    },
  });
}

function readExportedFile(filePath, { apiUrl, fakesUrl }) {
  const content = fs.readFileSync(filePath);
  if (path.extname(filePath) !== ".js") return content;
  return String(content)
    .replaceAll(API_PLACEHOLDER, apiUrl)
    .replaceAll(FAKES_PLACEHOLDER, fakesUrl);
}

/** Serves the export at stack.previewUrl, and resolves with the server. Any other path is the app. */
async function servePreview(stack) {
  const contentsByPath = new Map(
    fs
      .readdirSync(EXPORT_DIRECTORY, { recursive: true })
      .map((name) => [`/${name}`, path.join(EXPORT_DIRECTORY, name)])
      .filter(([, filePath]) => fs.statSync(filePath).isFile())
      .map(([urlPath, filePath]) => [urlPath, readExportedFile(filePath, stack)]),
  );
  const server = http.createServer((request, response) => {
    const { pathname } = new URL(request.url, stack.previewUrl);
    const urlPath = contentsByPath.has(pathname) ? pathname : "/index.html";
    const contentType = CONTENT_TYPES[path.extname(urlPath)] ?? "application/octet-stream";
    response.writeHead(200, { "Content-Type": contentType }).end(contentsByPath.get(urlPath));
  });
  const { hostname, port } = new URL(stack.previewUrl);
  await once(server.listen(port, hostname), "listening");
  return server;
}

module.exports = { exportPreview, servePreview };
