// The states that every list shares.
const { SAM_EMAIL } = require("../AppDriver");
const { asSam, withExpiredLink, withOffline, withStaleAgency } = require("./steps");

const LIST_NAMES = ["projects", "inspections", "messages", "today"];

function createListScenes(name) {
  const openList = (app) => app.openPath(`/${name}`);

  return {
    [name]: asSam(openList),
    [`${name}-loading`]: async (app) => {
      await app.holdRequests(/^\/sync/);
      await app.signIn(SAM_EMAIL);
      await openList(app);
    },
    [`${name}-error`]: async (app) => {
      await app.failRequests(/^\/sync/);
      await app.signIn(SAM_EMAIL);
      await openList(app);
      await app.waitForText("Couldn’t load");
    },
    [`${name}-empty`]: async (app) => {
      await app.signInAndSync("dana@example.com");
      await app.tap("Go to Projects");
      await openList(app);
    },
    [`${name}-offline`]: withOffline(asSam(openList)),
    ...(name !== "messages" && {
      [`${name}-link-expired`]: withExpiredLink(asSam(openList)),
      [`${name}-stale-agency`]: withStaleAgency(asSam(openList)),
    }),
  };
}

module.exports = Object.assign({}, ...LIST_NAMES.map(createListScenes));
