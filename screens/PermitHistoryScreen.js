import { useState } from "react";
import { RefreshControl } from "react-native";

import AgencyLinkNotice from "../components/Agency/AgencyLinkNotice";
import InspectionSection from "../components/Inspection/InspectionSection";
import GroupTiles from "../components/Permit/GroupTiles";
import PermitFactsCard from "../components/Permit/PermitFactsCard";
import PermitNotices from "../components/Permit/PermitNotices";
import PermitProgressCard from "../components/Permit/PermitProgressCard";
import RequiredTypeList from "../components/Permit/RequiredTypeList";
import Button from "../components/ui/Button";
import DetailHeader from "../components/ui/DetailHeader";
import Footer from "../components/ui/Footer";
import MissingRecord from "../components/ui/MissingRecord";
import Notice from "../components/ui/Notice";
import OfflineBanner from "../components/ui/OfflineBanner";
import Screen from "../components/ui/Screen";
import { ROUTES } from "../constants/routes";
import { useOpenInspection } from "../hooks/useOpenInspection";
import { usePermitHistory } from "../hooks/usePermitHistory";
import { useSyncStatus } from "../hooks/useSyncStatus";
import { needsRelink } from "../utils/agencyLinkStatus";
import { getLatestResultsByType, isPermitBookable } from "../utils/permitProgress";
import { getProjectTitle } from "../utils/projectSummary";

const GROUPS = [
  {
    value: "completed",
    label: "Completed",
    caption: "With a result",
    emptyMessage: "No results on this permit yet.",
  },
  {
    value: "scheduled",
    label: "Scheduled",
    caption: "Date is set",
    emptyMessage: "No inspection has a confirmed date.",
  },
  {
    value: "upcoming",
    label: "Upcoming",
    caption: "Coming next",
    emptyMessage: "Nothing is requested, or booked in the next 7 days.",
  },
];

function PermitHistory({ history, navigation }) {
  const { permit, project, agency, link, now, today, groups, progress } = history;
  const openInspection = useOpenInspection();
  const { isRefreshing, refreshData } = useSyncStatus();
  const [chosenValue, setChosenValue] = useState(null);
  const [isCancelledShown, setIsCancelledShown] = useState(false);
  const tiles = GROUPS.map((group) => ({ ...group, count: groups[group.value].length }));
  const selectedTile =
    tiles.find(({ value, count }) => (chosenValue ? value === chosenValue : count > 0)) ?? tiles[0];
  const isBookable = isPermitBookable(permit) && !needsRelink(link);
  const sectionProps = { agency, today, onPress: openInspection };

  function openForm(type) {
    navigation.navigate(ROUTES.REQUEST_INSPECTION, {
      projectId: project.id,
      permitId: permit.id,
      type,
    });
  }

  const header = (
    <>
      <DetailHeader
        title={permit.number}
        subtitle={`${permit.type} · ${getProjectTitle(project)}`}
      />
      <OfflineBanner />
    </>
  );
  const footer = isBookable && (
    <Footer>
      <Button label="Request inspection" icon="add" onPress={() => openForm()} />
    </Footer>
  );

  return (
    <Screen
      isScrollable
      header={header}
      footer={footer}
      refreshControl={<RefreshControl refreshing={isRefreshing} onRefresh={refreshData} />}
    >
      <AgencyLinkNotice agency={agency} link={link} />
      <PermitNotices permit={permit} agency={agency} now={now} />
      {!isPermitBookable(permit) && (
        <Notice
          title="Not open for booking"
          message="Inspections can be booked only while a permit is issued or active."
        />
      )}
      <GroupTiles tiles={tiles} value={selectedTile.value} onChange={setChosenValue} />
      <InspectionSection
        title={selectedTile.label}
        inspections={groups[selectedTile.value]}
        {...sectionProps}
      />
      {selectedTile.count === 0 && <Notice tone="neutral" message={selectedTile.emptyMessage} />}
      <InspectionSection
        title="Drafts and not booked"
        inspections={groups.drafts}
        {...sectionProps}
      />
      <PermitProgressCard progress={progress}>
        <RequiredTypeList
          types={permit.requiredInspectionTypes}
          progress={progress}
          resultsByType={getLatestResultsByType(groups.completed)}
          bookableTypes={isBookable ? permit.allowedInspectionTypes : []}
          onRequest={openForm}
        />
      </PermitProgressCard>
      <PermitFactsCard permit={permit} agency={agency} now={now} />
      {isCancelledShown && (
        <InspectionSection title="Cancelled" inspections={groups.cancelled} {...sectionProps} />
      )}
      {!isCancelledShown && groups.cancelled.length > 0 && (
        <Button
          variant="link"
          label={`Show ${groups.cancelled.length} cancelled`}
          onPress={() => setIsCancelledShown(true)}
        />
      )}
    </Screen>
  );
}

export default function PermitHistoryScreen({ navigation, route }) {
  const history = usePermitHistory(route.params.permitId);
  if (!history) return <MissingRecord title="Permit" noun="permit" />;

  return <PermitHistory history={history} navigation={navigation} />;
}
