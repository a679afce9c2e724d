import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import Icon from "../components/ui/Icon";
import { ROUTES } from "../constants/routes";
import { useNotificationTaps } from "../hooks/useNotificationTaps";
import { usePhotoRecovery } from "../hooks/usePhotoRecovery";
import { useUnreadCount } from "../hooks/useUnreadCount";
import InspectionsScreen from "../screens/InspectionsScreen";
import MessagesScreen from "../screens/MessagesScreen";
import ProjectsScreen from "../screens/ProjectsScreen";
import { useTheme } from "../styles";
import { formatUnreadCount } from "../utils/threads";

const Tab = createBottomTabNavigator();

const TAB_BAR_HEIGHT = 56;

function createTabOptions(label, icon) {
  return {
    tabBarAccessibilityLabel: label,
    tabBarIcon: ({ focused, color }) => (
      <Icon name={focused ? icon : `${icon}-outline`} size={24} style={{ color }} />
    ),
  };
}

function createUnreadOptions(unreadCount) {
  if (unreadCount === 0) return {};
  return {
    tabBarBadge: formatUnreadCount(unreadCount),
    tabBarAccessibilityLabel: `Messages, ${unreadCount} unread`,
  };
}

export default function TabNavigator() {
  const { colors, fonts, textVariants } = useTheme();
  const insets = useSafeAreaInsets();
  const unreadCount = useUnreadCount();
  useNotificationTaps();
  usePhotoRecovery();

  const screenOptions = {
    headerShown: false,
    tabBarInactiveTintColor: colors.textSecondary,
    tabBarLabelPosition: "below-icon",
    tabBarAllowFontScaling: false,
    tabBarLabelStyle: textVariants.badge,
    // The ring separates the badge from the selected icon, which has the same color.
    tabBarBadgeStyle: {
      end: -8,
      fontFamily: fonts.semibold,
      fontSize: 11,
      boxShadow: `0 0 0 2px ${colors.card}`,
    },
    tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
  };

  return (
    <Tab.Navigator screenOptions={screenOptions}>
      <Tab.Screen
        name={ROUTES.PROJECTS}
        component={ProjectsScreen}
        options={createTabOptions("Projects", "business")}
      />
      <Tab.Screen
        name={ROUTES.INSPECTIONS}
        component={InspectionsScreen}
        options={createTabOptions("Inspections", "clipboard")}
      />
      <Tab.Screen
        name={ROUTES.MESSAGES}
        component={MessagesScreen}
        options={{
          ...createTabOptions("Messages", "chatbubbles"),
          ...createUnreadOptions(unreadCount),
        }}
      />
    </Tab.Navigator>
  );
}
