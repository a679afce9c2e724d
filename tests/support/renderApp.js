import { act, render, waitFor } from "@testing-library/react-native";

import App from "../../App";
import { getStore } from "../../context/store";
import { createFakeServices } from "./createFakeServices";
import { NOW } from "./entities";
import { selectHasStarted, terminateStore } from "./startApp";
import { seedSession } from "./storedSession";

const renderedStores = new Set();

afterEach(async () => {
  await act(() => Promise.all([...renderedStores].map(terminateStore)));
  renderedStores.clear();
});

/** Returns the `navigation` prop of the most recently mounted screen. */
function getNavigation(view) {
  const screens = view.UNSAFE_root.findAll(
    ({ props }) => props.route && props.navigation?.navigate,
  );
  return screens[screens.length - 1].props.navigation;
}

async function mountApp(deviceServices, { route, params }) {
  const services = { ...deviceServices };
  const store = getStore(services);
  renderedStores.add(store);
  const view = render(<App services={services} />);
  await waitFor(() =>
    expect(selectHasStarted(store.getState()) && getNavigation(view)).toBeTruthy(),
  );

  const app = {
    services,
    store,
    view,
    select: (selector, ...parameters) => selector(store.getState(), ...parameters),
    dispatch: (action) => act(async () => store.dispatch(action)),
    navigate: (...target) => act(async () => getNavigation(view).navigate(...target)),
    async restart(options = {}) {
      view.unmount();
      renderedStores.delete(store);
      await terminateStore(store);
      return mountApp(deviceServices, options);
    },
  };
  if (route) {
    await app.navigate(route, params);
  }
  return app;
}

/**
 * Renders the real App, and resolves once its cache is loaded with `{ services, store, view,
 * select, dispatch, navigate, restart }`. `restart({ route, params })` resolves with a new app on
 * the same storage.
 *
 * @param {object} [options] Other options go to createFakeServices; `now` defaults to NOW.
 * @param {object} [options.account] Rows for seedSession. Without it nobody is signed in.
 * @param {string} [options.apiUrl] The real stack or startFakeServer. Without it the app is offline.
 * @param {object} [options.services] Prepared services to use instead of new ones.
 * @param {string} [options.route] The route to open, with `options.params`.
 */
export async function renderApp({ account, route, params, services, ...serviceOptions } = {}) {
  const isOnline = "apiUrl" in serviceOptions;
  const deviceServices = services ?? createFakeServices({ now: NOW, isOnline, ...serviceOptions });
  if (account) {
    await seedSession(deviceServices, account);
  }
  return mountApp(deviceServices, { route, params });
}
