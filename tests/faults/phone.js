import { randomUUID } from "node:crypto";

import { saveCredentials } from "../../context/store/credentials";
import { listRows } from "../../context/store/entityTable";
import { createFakePushGateway } from "../../dev/gateways/createFakePushGateway";
import { createFakePhotos } from "../support/fakes/createFakePhotos";
import { createFakeSqlite } from "../support/fakes/createFakeSqlite";
import {
  createFakeAppState,
  createFakeConnectivity,
  createFakeTokenStorage,
} from "../support/fakes/deviceState";
import { launchApp, syncChanges } from "../support/launchApp";
import { startApiProxy } from "./apiProxy";

/**
 * Starts the app of the agency `account`'s owner behind its own proxy, signed in and synced.
 * `apiSession` is a second session of the same user, which no proxy fault affects.
 */
export async function startPhone(stack, account, proxyOptions) {
  const signIn = () => stack.signIn({ email: account.login, displayName: account.name });
  const apiSession = await signIn();
  const { tokens, user } = await signIn();
  const proxy = await startApiProxy(stack.apiUrl, proxyOptions);
  const services = {
    apiUrl: proxy.url,
    clock: stack.clock,
    createId: randomUUID,
    sqlite: createFakeSqlite(),
    tokenStorage: createFakeTokenStorage(),
    connectivity: createFakeConnectivity(true),
    appState: createFakeAppState(),
    pushGateway: createFakePushGateway(),
    backgroundSync: { register: async () => {}, unregister: async () => {} },
    photos: createFakePhotos(),
  };
  await saveCredentials(services, { ...tokens, userId: user.id });
  let app = await launchApp(services);
  await app.dispatch(syncChanges());

  return {
    account,
    apiSession,
    proxy,
    services,
    signIn,
    dispatch: (thunk) => app.dispatch(thunk),
    select: (selector, ...parameters) => app.select(selector, ...parameters),
    listSyncedRows: (collection) => app.select((state) => listRows(state.entities[collection])),
    async restartApp() {
      await app.stop();
      app = await launchApp(services);
    },
    async stop() {
      await app.stop();
      proxy.stop();
    },
  };
}
