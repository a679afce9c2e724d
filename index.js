import { registerRootComponent } from "expo";

import App from "./App";
import { readConfig } from "./config";
import { runBackgroundSync } from "./context/store/lifecycle";
import { createServices } from "./gateways/createServices";

const services = createServices(readConfig());
services.backgroundSync.defineTask(() => runBackgroundSync(services));

registerRootComponent(function Root() {
  return <App services={services} />;
});
