const crypto = require("node:crypto");
const fs = require("node:fs");
const path = require("node:path");
const { DEV_DIRECTORY, SERVER_DIRECTORY } = require("../paths");
const { LOOPBACK_HOST } = require("./ports");

const DEFAULT_DATABASE_URL = "postgresql://localhost/greentag_dev";
const DEFAULT_REDIS_URL = "redis://localhost:6379/0";

/** Returns the stack's id and secrets, which are created once for each state directory. */
function loadIdentity(stateDirectory) {
  const identityPath = path.join(stateDirectory, "identity.json");
  if (!fs.existsSync(identityPath)) {
    const identity = {
      id: crypto.randomBytes(6).toString("hex"),
      secretKey: crypto.randomBytes(32).toString("hex"),
      agencyTokenKey: `${crypto.randomBytes(32).toString("base64url")}=`,
    };
    fs.writeFileSync(identityPath, JSON.stringify(identity), { mode: 0o600 });
  }
  return JSON.parse(fs.readFileSync(identityPath, "utf8"));
}

/** A temporary stack gets a database of its own on DATABASE_URL's server. */
function getDatabaseUrl(stackId, isPersistent) {
  const url = new URL(process.env.DATABASE_URL || DEFAULT_DATABASE_URL);
  if (!isPersistent) url.pathname = `/greentag_stack_${stackId}`;
  return url.href;
}

/** Returns the environment of a stack's Python processes. */
function createEnvironment({ stateDirectory, isPersistent, host, ports }) {
  const { id, secretKey, agencyTokenKey } = loadIdentity(stateDirectory);
  const localFakesUrl = `http://${LOOPBACK_HOST}:${ports.fakes}`;
  const previewOrigins = ["localhost", LOOPBACK_HOST].map(
    (previewHost) => `http://${previewHost}:${ports.preview}`,
  );
  const previewReturnUrls = previewOrigins.map((origin) => `${origin}/agency-link`);

  return {
    ...process.env,
    PYTHONPATH: [DEV_DIRECTORY, SERVER_DIRECTORY].join(path.delimiter),
    PYTHONUNBUFFERED: "1",
    STACK_ID: id,
    CLOCK_FILE: path.join(stateDirectory, "clock-offset"),
    SNAPSHOT_FILE: path.join(stateDirectory, "fakes.json"),

    DATABASE_URL: getDatabaseUrl(id, isPersistent),
    REDIS_URL: process.env.REDIS_URL || DEFAULT_REDIS_URL,
    REDIS_KEY_PREFIX: `greentag_stack_${id}`,
    SECRET_KEY: secretKey,
    AGENCY_TOKEN_KEYS: agencyTokenKey,
    ATTACHMENTS_DIRECTORY: path.join(stateDirectory, "attachments"),

    // The phone opens these two, so they name the host by which it reaches this computer.
    PUBLIC_URL: `http://${host}:${ports.api}`,
    ACCELA_AUTH_URL: `http://${host}:${ports.fakes}`,
    APP_RETURN_URLS: ["greentag://", "exp://", ...previewReturnUrls].join(","),
    CORS_ORIGINS: previewOrigins.join(","),

    ACCELA_API_URL: localFakesUrl,
    ACCELA_CLIENT_ID: "greentag-dev",
    ACCELA_CLIENT_SECRET: "greentag-dev-secret",
    NOMINATIM_URL: `${localFakesUrl}/nominatim`,
    OSRM_URL: `${localFakesUrl}/osrm`,
    MAIL_SERVER: LOOPBACK_HOST,
    MAIL_PORT: String(ports.smtp),
    MAIL_USE_TLS: "false",
    MAIL_USERNAME: "",
    MAIL_PASSWORD: "",
    MAIL_DEFAULT_SENDER: "Greentag <no-reply@example.com>",

    // Every client of a stack shares one IP address and a few logins.
    SIGN_IN_CODES_PER_HOUR: "10000",
    SIGN_IN_IP_RATE_LIMIT: "100000 per hour",
    USER_RATE_LIMIT: "100000 per minute",
  };
}

module.exports = { createEnvironment };
