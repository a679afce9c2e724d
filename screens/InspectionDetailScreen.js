import { RefreshControl } from "react-native";

import AgencyLinkNotice from "../components/Agency/AgencyLinkNotice";
import BookingChangesCard from "../components/Inspection/BookingChangesCard";
import CorrectionsCard from "../components/Inspection/CorrectionsCard";
import InspectionFactsCard from "../components/Inspection/InspectionFactsCard";
import InspectionFooter from "../components/Inspection/InspectionFooter";
import InspectionSection from "../components/Inspection/InspectionSection";
import InspectionShortcuts from "../components/Inspection/InspectionShortcuts";
import StatusCard from "../components/Inspection/StatusCard";
import TimelineCard from "../components/Inspection/TimelineCard";
import DetailHeader from "../components/ui/DetailHeader";
import EditRefusalBanner from "../components/ui/EditRefusalBanner";
import IconButton from "../components/ui/IconButton";
import MissingRecord from "../components/ui/MissingRecord";
import OfflineBanner from "../components/ui/OfflineBanner";
import Screen from "../components/ui/Screen";
import { ROUTES } from "../constants/routes";
import { useInspectionActions } from "../hooks/useInspectionActions";
import { useInspectionDetail } from "../hooks/useInspectionDetail";
import { useInspectionGraph } from "../hooks/useInspectionGraph";
import { usePhoneCall } from "../hooks/usePhoneCall";
import { useSyncStatus } from "../hooks/useSyncStatus";
import { getInspectionTitle, isChangeRestricted } from "../utils/inspectionStatus";
import { getProjectTitle } from "../utils/projectSummary";

function InspectionDetail({ graph, batchIds, navigation }) {
  const { inspection, permit, project, agency, link } = graph;
  const detail = useInspectionDetail(graph, batchIds);
  const actions = useInspectionActions(graph);
  const { isRefreshing, refreshData } = useSyncStatus();
  const callPhone = usePhoneCall();
  const handleCall = () => callPhone(agency.phone);
  const hasChangesCard = !detail.isOverdue || detail.availability.cancel.state === "allowed";
  const hasCallButton = detail.mainAction === "call" || isChangeRestricted(detail.availability);
  const sectionProps = {
    agency,
    today: detail.today,
    onPress: ({ id }) => navigation.push(ROUTES.INSPECTION_DETAIL, { inspectionId: id }),
  };

  function handleMainAction() {
    if (detail.mainAction === "reschedule") return actions.openReschedule();
    if (detail.mainAction === "call") return handleCall();
    const formParams = {
      edit: { draftId: inspection.id },
      reinspect: { reinspectionOfId: inspection.id },
      rebook: { permitId: permit.id, type: inspection.type },
    }[detail.mainAction];
    navigation.navigate(ROUTES.REQUEST_INSPECTION, { projectId: project.id, ...formParams });
  }

  const shareButton = inspection.status === "completed" && (
    <IconButton
      icon="share-outline"
      label={inspection.failedItems.length > 0 ? "Share corrections" : "Share result"}
      onPress={actions.shareResult}
    />
  );
  const header = (
    <>
      <DetailHeader
        title={getInspectionTitle(inspection)}
        subtitle={`${getProjectTitle(project)} · ${permit.number}`}
        action={shareButton}
      />
      <OfflineBanner />
      <EditRefusalBanner entityId={inspection.id} />
    </>
  );
  const footer = (detail.mainAction || actions.feedback) && (
    <InspectionFooter
      mainAction={detail.mainAction}
      feedback={actions.feedback}
      onPress={handleMainAction}
      onDismissFeedback={actions.dismissFeedback}
    />
  );

  return (
    <Screen
      isScrollable
      header={header}
      footer={footer}
      refreshControl={<RefreshControl refreshing={isRefreshing} onRefresh={refreshData} />}
    >
      <AgencyLinkNotice agency={agency} link={link} />
      <StatusCard summary={detail.summary} />
      <InspectionSection
        title="Requested together"
        inspections={detail.batchInspections}
        {...sectionProps}
      />
      <CorrectionsCard inspection={inspection} onChange={actions.changeCorrection} />
      <InspectionSection
        title="Later attempts"
        inspections={detail.laterAttempts}
        {...sectionProps}
      />
      <TimelineCard steps={detail.timelineSteps} />
      <InspectionShortcuts
        graph={graph}
        canCall={Boolean(agency.phone) && !hasCallButton}
        isOverdue={detail.isOverdue}
        onCall={handleCall}
        onAddToCalendar={actions.addToCalendar}
        onDiscard={actions.discardRequest}
      />
      {hasChangesCard && (
        <BookingChangesCard
          availability={detail.availability}
          agency={agency}
          isCancelling={actions.isCancelling}
          onCancel={actions.cancelBooking}
          onCall={handleCall}
        />
      )}
      <InspectionFactsCard
        graph={graph}
        onOpenProject={() => navigation.navigate(ROUTES.PROJECT_DETAIL, { projectId: project.id })}
        onOpenPermit={() => navigation.navigate(ROUTES.PERMIT_HISTORY, { permitId: permit.id })}
      />
      <InspectionSection
        title="Earlier attempts"
        inspections={detail.earlierAttempts}
        {...sectionProps}
      />
    </Screen>
  );
}

/** params.batchIds, set by the request form, lists the inspections that were submitted together. */
export default function InspectionDetailScreen({ navigation, route: { params } }) {
  const graph = useInspectionGraph(params.inspectionId);
  if (!graph) return <MissingRecord title="Inspection" noun="inspection" />;

  return (
    <InspectionDetail
      key={params.inspectionId}
      graph={graph}
      batchIds={params.batchIds}
      navigation={navigation}
    />
  );
}
