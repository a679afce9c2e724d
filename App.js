import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { useEffect } from "react";
import { Provider, useDispatch, useSelector } from "react-redux";

import ErrorBoundary from "./components/ui/ErrorBoundary";
import ErrorState from "./components/ui/ErrorState";
import Screen from "./components/ui/Screen";
import { ServicesContext } from "./context/ServicesContext";
import { getStore } from "./context/store";
import { startStore } from "./context/store/lifecycle";
import { selectSessionStatus } from "./context/store/selectors/session";
import { restoreSession } from "./context/store/thunks/session";
import AppNavigator from "./navigation/AppNavigator";
import { FONT_SOURCES } from "./styles";

SplashScreen.preventAutoHideAsync();

/** Keeps the splash screen up until the fonts and the stored session are loaded. */
function AppContent() {
  const dispatch = useDispatch();
  const sessionStatus = useSelector(selectSessionStatus);
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const isReady = (areFontsLoaded || fontError !== null) && sessionStatus !== "restoring";

  useEffect(() => {
    if (isReady) {
      SplashScreen.hide();
    }
  }, [isReady]);

  if (!isReady) {
    return null;
  }
  if (sessionStatus === "failed") {
    return (
      <Screen isScrollable>
        <ErrorState
          title="Can’t open your saved data"
          message="Check that this phone has free storage, then try again."
          onRetry={() => dispatch(restoreSession())}
        />
      </Screen>
    );
  }
  return <AppNavigator />;
}

/** @param {{ services: import("./gateways/createServices").Services }} props */
export default function App({ services }) {
  useEffect(() => startStore(services), [services]);

  return (
    <ServicesContext value={services}>
      <Provider store={getStore(services)}>
        <services.SafeAreaProvider>
          <ErrorBoundary>
            <AppContent />
          </ErrorBoundary>
        </services.SafeAreaProvider>
      </Provider>
    </ServicesContext>
  );
}
