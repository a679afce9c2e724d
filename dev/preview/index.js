/**
 * The app in a browser. Query parameters:
 * - overlay=0 hides the test logins and the fake push menu
 * - map=0 acts as a build without a Maps key
 * - now=<ISO instant> starts the app's clock there
 *
 * Scripts reach the running app through window.greentagPreview.
 */
import { registerRootComponent } from "expo";
import { maybeCompleteAuthSession } from "expo-web-browser";

import App from "../../App";
import { readConfig } from "../../config";
import { getStore } from "../../context/store";
import DevOverlay from "../overlay/DevOverlay";
import { signInTestUser } from "../overlay/signInTestUser";
import testLogins from "../testLogins.json";
import { createPreviewServices } from "./createPreviewServices";
import FakeSystemDialog from "./fakes/FakeSystemDialog";

function startPreview() {
  const query = new URLSearchParams(window.location.search);
  const services = createPreviewServices({
    ...readConfig(),
    startTime: query.get("now"),
    hasMap: query.get("map") !== "0",
  });
  const store = getStore(services);

  window.greentagPreview = {
    services,
    store,
    signIn: (email) =>
      signInTestUser(store, { ...testLogins.find((login) => login.email === email), email }),
  };

  registerRootComponent(function PreviewRoot() {
    return (
      <>
        <App services={services} />
        <FakeSystemDialog />
        {query.get("overlay") !== "0" && (
          <DevOverlay store={store} fakePushGateway={services.pushGateway} />
        )}
      </>
    );
  });
}

// The agency sign-in popup returns to this bundle. It only hands its URL to the opener: a second
// app could not open the SQLite file that the first one holds.
if (window.opener && window.location.pathname === "/agency-link") {
  maybeCompleteAuthSession();
} else {
  startPreview();
}
