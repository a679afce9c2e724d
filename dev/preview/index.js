/**
 * The app in a browser. Query parameters:
 * - overlay=0 hides the test logins and the fake push menu
 * - map=0 acts as a build without a Maps key
 * - fontScale=2 acts as a phone with 200% text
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
import { setFontScale } from "./fakes/fakeFontScale";
import FakeSystemDialog from "./fakes/FakeSystemDialog";

// Makes the browser's controls look and grow as they do on a phone.
const CONTROL_CSS = `
  input, textarea { outline: none; }
  input { text-overflow: ellipsis; }
  textarea { field-sizing: content; }
  div:has(> input[role="switch"]) > div:nth-child(2) { background: #fff !important; }
`;

/** Navigation rewrites the URL, so the tab remembers each option for the next reload. */
function readOption(name) {
  const value = new URLSearchParams(window.location.search).get(name);
  if (value !== null) {
    sessionStorage.setItem(name, value);
  }
  return sessionStorage.getItem(name);
}

function startPreview() {
  document.head.append(
    Object.assign(document.createElement("style"), { textContent: CONTROL_CSS }),
  );
  const fontScale = readOption("fontScale");
  if (fontScale !== null) {
    setFontScale(Number(fontScale));
  }
  const hasOverlay = readOption("overlay") !== "0";
  const services = createPreviewServices({
    ...readConfig(),
    startTime: readOption("now"),
    hasMap: readOption("map") !== "0",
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
        {hasOverlay && <DevOverlay store={store} fakePushGateway={services.pushGateway} />}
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
