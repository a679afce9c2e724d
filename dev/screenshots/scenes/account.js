const { randomUUID } = require("node:crypto");
const { asSam, withExpiredLink, withScrollTo, withStaleAgency } = require("./steps");

const NEW_USER_EMAIL = "dana@example.com";

async function requestCode(app, email) {
  await app.tap("Sign in");
  await app.fill("Email", email);
  const code = await app.stack.inbox.receiveSignInCode(email, () => app.tap("Send code"));
  await app.waitForText("Check your email");
  return code;
}

async function openLinkAgencies(app) {
  await app.signInAndSync(NEW_USER_EMAIL);
  await app.waitForText("City of Riverton");
}

const openSettings = asSam((app) => app.openPath("/settings"));

module.exports = {
  "sign-in": (app) => app.getControl("Sign in").waitFor(),
  "sign-in-email": (app) => app.tap("Sign in"),
  "sign-in-email-invalid": async (app) => {
    await app.tap("Sign in");
    await app.fill("Email", "sam@example");
    await app.tap("Send code");
  },
  "sign-in-error": async (app) => {
    await app.failRequests(/^\/auth\/code/);
    await app.tap("Sign in");
    await app.fill("Email", "sam@example.com");
    await app.tap("Send code");
    await app.waitForText("Try again");
  },
  "sign-in-code": async (app) => {
    await app.routeApi(/^\/auth\/code/, (route) => route.fulfill({ status: 204 }));
    await app.tap("Sign in");
    await app.fill("Email", "sam@example.com");
    await app.tap("Send code");
    await app.fill("Code", "4821");
  },
  "sign-in-profile": async (app) => {
    app.expectError(/status of 422/);
    await app.fill("Code", await requestCode(app, `${randomUUID()}@example.com`));
    await app.tap("Continue");
    await app.waitForText("Welcome to Greentag");
  },
  "sign-in-session-expired": async (app) => {
    await app.failRequests(/^\/(sync|auth\/refresh)/, 401, "unauthorized");
    await app.signIn(NEW_USER_EMAIL);
    await app.waitForText("signed out");
  },

  "link-agencies": openLinkAgencies,
  "link-agencies-loading": async (app) => {
    await app.holdRequests(/^\/agencies/);
    await app.signInAndSync(NEW_USER_EMAIL);
  },
  "link-agencies-error": async (app) => {
    await app.failRequests(/^\/agencies/);
    await app.signInAndSync(NEW_USER_EMAIL);
    await app.waitForText("Couldn’t load agencies");
  },
  "link-agencies-no-match": async (app) => {
    await openLinkAgencies(app);
    await app.fill("Search agencies", "Springfield", "searchbox");
  },
  "link-agencies-agency-sign-in": async (app) => {
    await openLinkAgencies(app);
    const [page] = await Promise.all([
      app.page.waitForEvent("popup"),
      app.tap(/^Link City of Riverton/),
    ]);
    await page.getByLabel("Password").waitFor();
    return { page };
  },
  "link-agencies-linked": asSam(async (app) => {
    await app.openPath("/agencies");
    await app.waitForText("Port Ansel");
  }),

  settings: openSettings,
  "settings-account": withScrollTo("Delete account", openSettings),
  "settings-link-expired": withExpiredLink(openSettings),
  "settings-stale-agency": withStaleAgency(openSettings),
  "settings-notifications-denied": withScrollTo("Notifications are off", async (app) => {
    await app.page.evaluate(() => {
      window.greentagPreview.services.pushGateway.permission = "denied";
    });
    await openSettings(app);
  }),
  "settings-profile": async (app) => {
    await openSettings(app);
    await app.tap("Edit profile");
  },
  "settings-unlink": async (app) => {
    await openSettings(app);
    await app.tap("Unlink City of Riverton");
  },

  "error-boundary": asSam(async (app) => {
    app.expectError(/MapView failed/);
    await app.page.evaluate(() => {
      window.greentagPreview.services.MapView = () => {
        throw new Error("MapView failed");
      };
    });
    await app.openProject("418 Alder St");
    await app.waitForText("Something went wrong");
  }),
};
