import AgencyLinkNotice from "../components/Agency/AgencyLinkNotice";
import DateField from "../components/Request/DateField";
import SubmitFooter from "../components/Request/SubmitFooter";
import WindowField from "../components/Request/WindowField";
import AppText from "../components/ui/AppText";
import Button from "../components/ui/Button";
import Card from "../components/ui/Card";
import DetailHeader from "../components/ui/DetailHeader";
import Footer from "../components/ui/Footer";
import LabelValueRow from "../components/ui/LabelValueRow";
import MissingRecord from "../components/ui/MissingRecord";
import Notice from "../components/ui/Notice";
import OfflineBanner from "../components/ui/OfflineBanner";
import Screen from "../components/ui/Screen";
import { useAsyncAction } from "../hooks/useAsyncAction";
import { useInspectionGraph } from "../hooks/useInspectionGraph";
import { usePhoneCall } from "../hooks/usePhoneCall";
import { useRescheduleForm } from "../hooks/useRescheduleForm";
import { needsRelink } from "../utils/agencyLinkStatus";
import { formatDate } from "../utils/dates";
import { getInspectionDate, getTimeLabel } from "../utils/inspectionSchedule";
import { isChangeRestricted } from "../utils/inspectionStatus";
import { describeAvailability } from "../utils/inspectionSummary";
import { getProjectTitle } from "../utils/projectSummary";

const TITLE = "Reschedule";

function CurrentBookingCard({ inspection, agency, date, children }) {
  return (
    <Card title={inspection.status === "requested" ? "Current request" : "Current booking"}>
      <LabelValueRow label="Date" value={date ? formatDate(date) : "Not set"} />
      <LabelValueRow label="Time" value={getTimeLabel(inspection, agency) ?? "Not set"} />
      {children}
    </Card>
  );
}

function RescheduleForm({ graph, onDone }) {
  const { inspection, project, agency, link } = graph;
  const callPhone = usePhoneCall();
  const { values, availability, ...form } = useRescheduleForm(graph);
  const submission = useAsyncAction(async () => {
    if (await form.submitReschedule()) onDone();
  });
  const currentDate = getInspectionDate(inspection, agency);
  const deadlineText = describeAvailability("reschedule", availability, agency);

  function changeValues(changes) {
    submission.clearError();
    form.changeValues(changes);
  }

  const header = (
    <>
      <DetailHeader title={TITLE} subtitle={`${inspection.type} · ${getProjectTitle(project)}`} />
      <OfflineBanner />
    </>
  );
  const cardProps = { inspection, agency, date: currentDate };

  if (isChangeRestricted({ availability })) {
    const callFooter = agency.phone && (
      <Footer>
        <Button label="Call agency" icon="call-outline" onPress={() => callPhone(agency.phone)} />
      </Footer>
    );
    return (
      <Screen isScrollable header={header} footer={callFooter}>
        <Notice
          tone="warning"
          title={deadlineText}
          message={`Call ${agency.name} if you need a change.`}
        />
        <CurrentBookingCard {...cardProps} />
      </Screen>
    );
  }

  const footer = (
    <SubmitFooter
      label={
        values.preferredDate ? `Move to ${formatDate(values.preferredDate)}` : "Move inspection"
      }
      blocker={needsRelink(link) ? `Re-link ${agency.name} to reschedule` : form.blocker}
      errorMessage={submission.errorMessage}
      isPending={submission.isPending}
      onSubmit={submission.run}
    />
  );

  return (
    <Screen isScrollable header={header} footer={footer}>
      <AgencyLinkNotice agency={agency} link={link} />
      <CurrentBookingCard {...cardProps}>
        <AppText variant="caption" color="textSecondary">
          You keep this if the new date is refused.
        </AppText>
      </CurrentBookingCard>
      <DateField
        label="New date"
        calendar={form.calendar}
        availabilityStatus={form.availabilityStatus}
        currentDate={currentDate}
        value={values.preferredDate}
        onChange={(preferredDate) => changeValues({ preferredDate })}
      />
      <WindowField
        agency={agency}
        value={values.window}
        onChange={(window) => changeValues({ window })}
      />
      {deadlineText && <Notice message={deadlineText} />}
    </Screen>
  );
}

export default function RescheduleInspectionScreen({ navigation, route }) {
  const graph = useInspectionGraph(route.params.inspectionId);
  if (!graph) return <MissingRecord title={TITLE} noun="inspection" />;

  return (
    <RescheduleForm graph={graph} onDone={() => navigation.isFocused() && navigation.goBack()} />
  );
}
