import { registerRootComponent } from "expo";

import App from "../../App";
import { readConfig } from "../../config";
import { getStore } from "../../context/store";
import { runBackgroundSync } from "../../context/store/lifecycle";
import { createServices } from "../../gateways/createServices";
import { createFakePushGateway } from "../gateways/createFakePushGateway";
import DevOverlay from "../overlay/DevOverlay";

const fakePushGateway = process.env.EXPO_PUBLIC_FAKE_PUSH === "1" ? createFakePushGateway() : null;
const services = {
  ...createServices(readConfig()),
  ...(fakePushGateway && { pushGateway: fakePushGateway }),
};
services.backgroundSync.defineTask(() => runBackgroundSync(services));

registerRootComponent(function PhoneRoot() {
  return (
    <>
      <App services={services} />
      <DevOverlay store={getStore(services)} fakePushGateway={fakePushGateway} />
    </>
  );
});
