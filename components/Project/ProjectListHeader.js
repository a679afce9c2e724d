import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "../../styles";
import AgencyNotices from "../Agency/AgencyNotices";
import NotificationPrompt from "../Settings/NotificationPrompt";
import TodayStrip from "../Today/TodayStrip";

function ProjectListHeader() {
  return (
    <View style={styles.header}>
      <TodayStrip />
      <AgencyNotices />
      <NotificationPrompt />
    </View>
  );
}

export default memo(ProjectListHeader);

const styles = StyleSheet.create({
  header: { gap: SPACING.cardGap },
});
