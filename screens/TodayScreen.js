import { useRef } from "react";
import { FlatList, StyleSheet } from "react-native";

import AgencyLinkNotice from "../components/Agency/AgencyLinkNotice";
import AttentionCard from "../components/Today/AttentionCard";
import VisitCard from "../components/Today/VisitCard";
import DetailHeader from "../components/ui/DetailHeader";
import EmptyState from "../components/ui/EmptyState";
import FirstLoadState from "../components/ui/FirstLoadState";
import Notice from "../components/ui/Notice";
import OfflineBanner from "../components/ui/OfflineBanner";
import Screen from "../components/ui/Screen";
import SectionTitle from "../components/ui/SectionTitle";
import SyncErrorBanner from "../components/ui/SyncErrorBanner";
import { useLinkedAgencies } from "../hooks/useLinkedAgencies";
import { useSyncStatus } from "../hooks/useSyncStatus";
import { useToday } from "../hooks/useToday";
import { LIST_CONTENT_STYLE, SPACING } from "../styles";
import { needsRelink } from "../utils/agencyLinkStatus";
import { formatAttentionCount } from "../utils/attention";

/** From this many visits on, "Needs attention" starts below the first screen. */
const SHORTCUT_VISIT_COUNT = 3;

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
  const { todayVisits, tomorrowVisits, nextWorkDayVisits, attentionItems } = useToday();
  const syncStatus = useSyncStatus();
  const linkedAgencies = useLinkedAgencies();
  const listRef = useRef(null);
  const visitRows = [
    ...listSectionRows("Inspections today", todayVisits),
    ...listSectionRows("Tomorrow", tomorrowVisits),
    ...listSectionRows("Next work day", nextWorkDayVisits),
  ];
  const rows = [...visitRows, ...listSectionRows("Needs attention", attentionItems)];
  const visitCount = todayVisits.length + tomorrowVisits.length + nextWorkDayVisits.length;

  const attentionShortcut = attentionItems.length > 0 && visitCount >= SHORTCUT_VISIT_COUNT && (
    <Notice
      key="attention"
      tone="warning"
      message={formatAttentionCount(attentionItems.length)}
      actionLabel="Show"
      onAction={() => listRef.current.scrollToIndex({ index: visitRows.length })}
    />
  );
  // An expired link has a row of its own under "Needs attention".
  const linkNotices = linkedAgencies
    .filter(({ link }) => link.syncErrorCode && !needsRelink(link))
    .map(({ agency, link }) => <AgencyLinkNotice key={link.id} agency={agency} link={link} />);
  const notices = [...linkNotices, attentionShortcut].filter(Boolean);

  return (
    <Screen header={<DetailHeader title="Today" subtitle={syncStatus.lastSyncedLabel} />}>
      <OfflineBanner />
      <SyncErrorBanner syncStatus={syncStatus} />
      <FlatList
        ref={listRef}
        data={rows}
        ListHeaderComponent={notices.length > 0 ? <>{notices}</> : null}
        ListHeaderComponentStyle={styles.notices}
        onScrollToIndexFailed={({ averageItemLength, index }) =>
          listRef.current.scrollToOffset({ offset: averageItemLength * index })
        }
        renderItem={renderRow}
        ListEmptyComponent={<NoRows syncStatus={syncStatus} />}
        refreshing={syncStatus.isRefreshing}
        onRefresh={syncStatus.refreshData}
        contentContainerStyle={LIST_CONTENT_STYLE}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ notices: { gap: SPACING.cardGap } });
