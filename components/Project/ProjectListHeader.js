import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { useToday } from "../../hooks/useToday";
import { SPACING } from "../../styles";
import AgencyNotices from "../Agency/AgencyNotices";
import NotificationPrompt from "../Settings/NotificationPrompt";
import TodayStrip from "../Today/TodayStrip";

function ProjectListHeader() {
  const { todayVisits, tomorrowVisits } = useToday();
  const isResultDueSoon = todayVisits.length + tomorrowVisits.length > 0;

  return (
    <View style={styles.header}>
      <TodayStrip />
      <AgencyNotices />
      {isResultDueSoon && <NotificationPrompt />}
    </View>
  );
}

export default memo(ProjectListHeader);

const styles = StyleSheet.create({
  header: { gap: SPACING.cardGap },
});
