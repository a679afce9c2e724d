import { useSyncExternalStore } from "react";

import { selectSessionStatus } from "../../context/store/selectors/session";
import { FAKE_EVENT_KINDS } from "../gateways/createFakePushGateway";
import testLogins from "../testLogins.json";
import DevMenu from "./DevMenu";
import { signInTestUser } from "./signInTestUser";

function listLoginActions(store) {
  return testLogins.map((login) => ({
    label: `Sign in as ${login.displayName}`,
    description: login.description,
    run: () => signInTestUser(store, login),
  }));
}

function listPushActions(fakePushGateway) {
  return [
    ...FAKE_EVENT_KINDS.map((kind) => ({
      label: `Emit a ${kind} event`,
      run: () => fakePushGateway.emit(kind),
    })),
    {
      label: "Tap the last notification",
      run() {
        const notification = fakePushGateway.displayed.at(-1);
        if (!notification) {
          throw new Error("The app has displayed no notification yet");
        }
        fakePushGateway.tap(notification);
      },
    },
  ];
}

/** Drawn beside the app: test logins while signed out, then fakePushGateway's events if it is set. */
export default function DevOverlay({ store, fakePushGateway }) {
  const status = useSyncExternalStore(store.subscribe, () => selectSessionStatus(store.getState()));

  if (status === "signed_out") {
    return (
      <DevMenu key="logins" title="Test logins" actions={listLoginActions(store)} isInitiallyOpen />
    );
  }
  if (status === "signed_in" && fakePushGateway) {
    return <DevMenu key="push" title="Fake push" actions={listPushActions(fakePushGateway)} />;
  }
  return null;
}
