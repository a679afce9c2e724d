import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { StatusBar } from "expo-status-bar";
import { useMemo } from "react";

import { ROUTES } from "../constants/routes";
import { useSession } from "../hooks/useSession";
import InspectionDetailScreen from "../screens/InspectionDetailScreen";
import LinkAgenciesScreen from "../screens/LinkAgenciesScreen";
import PermitHistoryScreen from "../screens/PermitHistoryScreen";
import ProjectDetailScreen from "../screens/ProjectDetailScreen";
import RequestInspectionScreen from "../screens/RequestInspectionScreen";
import RescheduleInspectionScreen from "../screens/RescheduleInspectionScreen";
import SettingsScreen from "../screens/SettingsScreen";
import SignInScreen from "../screens/SignInScreen";
import ThreadScreen from "../screens/ThreadScreen";
import TodayScreen from "../screens/TodayScreen";
import { useTheme } from "../styles";
import { createNavigationTheme } from "./navigationTheme";
import TabNavigator from "./TabNavigator";
import { useLinkingOptions } from "./useLinkingOptions";

const Stack = createNativeStackNavigator();

const SIGNED_OUT_SCREENS = { [ROUTES.SIGN_IN]: SignInScreen };

const SIGNED_IN_SCREENS = {
  [ROUTES.TABS]: TabNavigator,
  [ROUTES.LINK_AGENCIES]: LinkAgenciesScreen,
  [ROUTES.TODAY]: TodayScreen,
  [ROUTES.SETTINGS]: SettingsScreen,
  [ROUTES.PROJECT_DETAIL]: ProjectDetailScreen,
  [ROUTES.PERMIT_HISTORY]: PermitHistoryScreen,
  [ROUTES.REQUEST_INSPECTION]: RequestInspectionScreen,
  [ROUTES.RESCHEDULE_INSPECTION]: RescheduleInspectionScreen,
  [ROUTES.INSPECTION_DETAIL]: InspectionDetailScreen,
  [ROUTES.THREAD]: ThreadScreen,
};

const FIRST_TIME_SCREENS = { [ROUTES.LINK_AGENCIES]: LinkAgenciesScreen, ...SIGNED_IN_SCREENS };

/** Returns the session's screens by route name. The stack opens on the first one. */
function getScreens({ isSignedIn, isFirstTimeUser }) {
  if (!isSignedIn) return SIGNED_OUT_SCREENS;
  return isFirstTimeUser ? FIRST_TIME_SCREENS : SIGNED_IN_SCREENS;
}

export default function AppNavigator() {
  const theme = useTheme();
  const session = useSession();
  const screens = getScreens(session);
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const linking = useLinkingOptions(session);

  return (
    <NavigationContainer theme={navigationTheme} linking={linking}>
      <StatusBar style="auto" />
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {Object.entries(screens).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
