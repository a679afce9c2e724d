import { usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";

import AgencyLinkNotice from "../components/Agency/AgencyLinkNotice";
import PermitChoices from "../components/Request/PermitChoices";
import RequestFields from "../components/Request/RequestFields";
import SubmitFooter from "../components/Request/SubmitFooter";
import DetailHeader from "../components/ui/DetailHeader";
import IconButton from "../components/ui/IconButton";
import MissingRecord from "../components/ui/MissingRecord";
import Notice from "../components/ui/Notice";
import OfflineBanner from "../components/ui/OfflineBanner";
import Screen from "../components/ui/Screen";
import { ROUTES } from "../constants/routes";
import { useAsyncAction } from "../hooks/useAsyncAction";
import { useConfirmDiscard } from "../hooks/useConfirmDiscard";
import { useProjectGraph } from "../hooks/useProjectGraph";
import { useRequestForm } from "../hooks/useRequestForm";
import { needsRelink } from "../utils/agencyLinkStatus";
import { formatDate } from "../utils/dates";
import { getInspectionTitle, isDraft } from "../utils/inspectionStatus";
import { sortPermits } from "../utils/projectOverview";
import { getProjectTitle } from "../utils/projectSummary";

const TITLE = "Request inspection";

function getSubmitLabel({ types, preferredDate }) {
  if (!preferredDate) return "Submit request";
  const dateText = formatDate(preferredDate);
  if (types.length < 2) return `Request for ${dateText}`;
  return `Request ${types.length === 2 ? "both" : `all ${types.length}`} for ${dateText}`;
}

/** Returns to the detail screen that the form was opened from to edit it, else opens one. */
function showInspections(navigation, inspectionIds) {
  const params = { inspectionId: inspectionIds[0], batchIds: inspectionIds };
  const previousRoute = navigation.getState().routes.at(-2);
  if (previousRoute?.params?.inspectionId === params.inspectionId) {
    navigation.popTo(ROUTES.INSPECTION_DETAIL, params);
  } else {
    navigation.replace(ROUTES.INSPECTION_DETAIL, params);
  }
}

function RequestForm({ projectGraph, params, navigation }) {
  const { project, agency, link } = projectGraph;
  const confirmDiscard = useConfirmDiscard();
  const form = useRequestForm(projectGraph, params);
  const isFinishedRef = useRef(false);
  const permits = sortPermits(projectGraph.permits);
  const hasDraft = Boolean(form.savedRequest) && isDraft(form.savedRequest);

  usePreventRemove(form.hasUnsavedEdits, async ({ data }) => {
    if (isFinishedRef.current || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  const submission = useAsyncAction(async () => {
    const inspectionIds = await form.submitRequests();
    if (!inspectionIds || !navigation.isFocused()) return;
    isFinishedRef.current = true;
    showInspections(navigation, inspectionIds);
  });

  const removal = useAsyncAction(async () => {
    if (!(await confirmDiscard("Discard this draft?"))) return;
    await form.discardRequest();
    isFinishedRef.current = true;
    navigation.goBack();
  });

  const header = (
    <>
      <DetailHeader
        title={params.reinspectionOfId ? "Request re-inspection" : TITLE}
        subtitle={`${getProjectTitle(project)}${hasDraft ? " · Draft saved" : ""}`}
        action={
          hasDraft && (
            <IconButton icon="trash-outline" label="Discard draft" onPress={removal.run} />
          )
        }
      />
      <OfflineBanner />
    </>
  );
  const footer = form.permit && (
    <SubmitFooter
      label={getSubmitLabel(form.values)}
      blocker={needsRelink(link) ? `Re-link ${agency.name} to book` : form.blocker}
      hint={form.isOnline ? null : "Not booked until you’re back online"}
      errorMessage={submission.errorMessage ?? removal.errorMessage}
      isPending={submission.isPending}
      onSubmit={submission.run}
    />
  );

  return (
    <Screen isScrollable header={header} footer={footer}>
      <AgencyLinkNotice agency={agency} link={link} />
      {form.otherDraft && (
        <Notice
          icon="create"
          message={`You have a draft here: ${getInspectionTitle(form.otherDraft)}`}
          actionLabel="Continue draft"
          onAction={() =>
            navigation.replaceParams({ projectId: project.id, draftId: form.otherDraft.id })
          }
        />
      )}
      {form.permit ? (
        <RequestFields form={form} permits={permits} isSubmitting={submission.isPending} />
      ) : (
        <PermitChoices
          permits={permits}
          inspections={projectGraph.inspections}
          agency={agency}
          now={form.calendar.now}
          onSelect={form.changePermit}
        />
      )}
    </Screen>
  );
}

export default function RequestInspectionScreen({ navigation, route: { params } }) {
  const projectGraph = useProjectGraph(params.projectId);
  if (!projectGraph) return <MissingRecord title={TITLE} noun="project" />;

  return (
    <RequestForm
      key={JSON.stringify(params)}
      projectGraph={projectGraph}
      params={params}
      navigation={navigation}
    />
  );
}
