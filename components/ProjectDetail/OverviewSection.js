import { Fragment } from "react";
import { ScrollView } from "react-native";

import { useNow } from "../../hooks/useNow";
import { useOpenInspection } from "../../hooks/useOpenInspection";
import { LIST_CONTENT_STYLE } from "../../styles";
import { getLocalDate } from "../../utils/dates";
import { getPermitExpiry } from "../../utils/permitProgress";
import {
  formatPermitCounts,
  formatTypeList,
  getProjectProgress,
} from "../../utils/projectOverview";
import { getNextVisit, summarizeProject } from "../../utils/projectSummary";
import InspectionCard from "../Inspection/InspectionCard";
import PermitNotices from "../Permit/PermitNotices";
import PermitProgressCard from "../Permit/PermitProgressCard";
import LabelValueRow from "../ui/LabelValueRow";
import Notice from "../ui/Notice";
import SectionTitle from "../ui/SectionTitle";
import SiteCard from "./SiteCard";

export default function OverviewSection({ projectGraph }) {
  const { project, agency, permits, inspections } = projectGraph;
  const now = useNow();
  const openInspection = useOpenInspection();
  const today = getLocalDate(now, agency.timezone);
  const summary = summarizeProject(projectGraph);
  const nextVisit = getNextVisit(summary, today);
  const problemInspections = [...summary.failures, ...summary.refusedRequests];
  const flaggedPermits = permits.filter(
    (permit) => permit.holds.length > 0 || getPermitExpiry(permit, agency, now)?.thresholdDays,
  );
  const progress = getProjectProgress(permits, inspections);

  function renderInspection(inspection) {
    return (
      <InspectionCard
        key={inspection.id}
        inspection={inspection}
        agency={agency}
        today={today}
        onPress={openInspection}
      />
    );
  }

  return (
    <ScrollView contentContainerStyle={LIST_CONTENT_STYLE}>
      {problemInspections.length > 0 && <SectionTitle title="Needs attention" />}
      {problemInspections.map(renderInspection)}

      {flaggedPermits.map((permit) => (
        <Fragment key={permit.id}>
          <SectionTitle title={`Permit ${permit.number}`} />
          <PermitNotices permit={permit} agency={agency} now={now} />
        </Fragment>
      ))}

      <SiteCard project={project} />

      <SectionTitle title="Next inspection" />
      {nextVisit ? (
        renderInspection(nextVisit.inspection)
      ) : (
        <Notice tone="neutral" icon="calendar-outline" message="Nothing booked" />
      )}

      <PermitProgressCard progress={progress}>
        {progress.unbookedTypes.length > 0 && (
          <LabelValueRow label="Still to book" value={formatTypeList(progress.unbookedTypes)} />
        )}
        <LabelValueRow label="Permits" value={formatPermitCounts(permits)} />
      </PermitProgressCard>
    </ScrollView>
  );
}
