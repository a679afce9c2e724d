import { FlatList } from "react-native";

import AttentionCard from "../components/Today/AttentionCard";
import VisitCard from "../components/Today/VisitCard";
import DetailHeader from "../components/ui/DetailHeader";
import EmptyState from "../components/ui/EmptyState";
import FirstLoadState from "../components/ui/FirstLoadState";
import OfflineBanner from "../components/ui/OfflineBanner";
import Screen from "../components/ui/Screen";
import SectionTitle from "../components/ui/SectionTitle";
import SyncErrorBanner from "../components/ui/SyncErrorBanner";
import { useSyncStatus } from "../hooks/useSyncStatus";
import { useToday } from "../hooks/useToday";
import { LIST_CONTENT_STYLE } from "../styles";

function listSectionRows(sectionTitle, items) {
  return items.length > 0 ? [{ key: sectionTitle, sectionTitle }, ...items] : [];
}

function renderRow({ item }) {
  if (item.sectionTitle) return <SectionTitle title={item.sectionTitle} />;
  return item.kind ? <AttentionCard item={item} /> : <VisitCard visit={item} />;
}

function NoRows({ syncStatus }) {
  if (syncStatus.isFirstLoad) return <FirstLoadState noun="day" syncStatus={syncStatus} />;
  return (
    <EmptyState
      icon="checkmark-done"
      tone="success"
      title="All clear"
      message="No inspections today or tomorrow, and nothing needs your attention."
    />
  );
}

export default function TodayScreen() {
  const { todayVisits, tomorrowVisits, attentionItems } = useToday();
  const syncStatus = useSyncStatus();
  const rows = [
    ...listSectionRows("Inspections today", todayVisits),
    ...listSectionRows("Tomorrow", tomorrowVisits),
    ...listSectionRows("Needs attention", attentionItems),
  ];

  return (
    <Screen header={<DetailHeader title="Today" subtitle={syncStatus.lastSyncedLabel} />}>
      <OfflineBanner />
      <SyncErrorBanner syncStatus={syncStatus} />
      <FlatList
        data={rows}
        renderItem={renderRow}
        ListEmptyComponent={<NoRows syncStatus={syncStatus} />}
        refreshing={syncStatus.isRefreshing}
        onRefresh={syncStatus.refresh}
        contentContainerStyle={LIST_CONTENT_STYLE}
      />
    </Screen>
  );
}
