import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useDispatch, useSelector } from "react-redux";

import { ROUTES } from "../constants/routes";
import { useServices } from "../context/ServicesContext";
import { selectIsOnline } from "../context/store/selectors/session";
import { discardInspection } from "../context/store/thunks/inspectionRequests";
import { cancelInspection, setCorrectionFixed } from "../context/store/thunks/inspections";
import { getErrorMessage } from "../utils/errorMessages";
import { createCalendarEvent, formatResultText } from "../utils/inspectionExport";
import { getProjectTitle } from "../utils/projectSummary";

const OFFLINE_CANCEL_MESSAGE =
  "You’re offline, so this inspection wasn’t cancelled. Try again with signal.";
const OFFLINE_RESCHEDULE_MESSAGE =
  "You’re offline, so this inspection wasn’t moved. Try again with signal.";
const CALENDAR_FEEDBACK = {
  saved: { tone: "success", message: "Added to your calendar." },
  denied: {
    tone: "warning",
    message: "Allow calendar access for Greentag in your phone’s settings, then try again.",
  },
};

/** The actions of Inspection Detail. feedback, {tone, message}, reports on the latest one. */
export function useInspectionActions(graph) {
  const { inspection, project, agency } = graph;
  const inspectionId = inspection.id;
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { calendar, confirmAction, haptics, sharing } = useServices();
  const isOnline = useSelector(selectIsOnline);
  const [feedback, setFeedback] = useState(null);
  const [isCancelling, setIsCancelling] = useState(false);

  function showFailure(message) {
    haptics.notifyError();
    setFeedback({ tone: "danger", message });
  }

  /** Wraps an async action so that its result, or its error, becomes the feedback. */
  function withFeedback(action) {
    return async (...parameters) => {
      setFeedback(null);
      try {
        const result = await action(...parameters);
        if (result) setFeedback(result);
      } catch (error) {
        showFailure(getErrorMessage(error));
      }
    };
  }

  async function cancelBooking() {
    if (!isOnline) return showFailure(OFFLINE_CANCEL_MESSAGE);
    const isConfirmed = await confirmAction({
      title: `Cancel ${inspection.type}?`,
      message: `${agency.name} will release this booking at ${getProjectTitle(project)}.`,
      confirmLabel: "Cancel inspection",
      cancelLabel: "Keep it",
      isDestructive: true,
    });
    if (!isConfirmed) return;
    setIsCancelling(true);
    await dispatch(cancelInspection(inspectionId)).finally(() => setIsCancelling(false));
    haptics.notifySuccess();
  }

  async function openReschedule() {
    if (!isOnline) return showFailure(OFFLINE_RESCHEDULE_MESSAGE);
    navigation.navigate(ROUTES.RESCHEDULE_INSPECTION, { inspectionId });
  }

  async function discardRequest() {
    const isConfirmed = await confirmAction({
      title: "Discard this request?",
      message: `${inspection.type} won’t be booked.`,
      confirmLabel: "Discard",
      cancelLabel: "Keep it",
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await dispatch(discardInspection(inspectionId));
    navigation.goBack();
  }

  async function changeCorrection(item, isFixed) {
    haptics.notifySelection();
    await dispatch(setCorrectionFixed({ inspectionId, item, isFixed }));
  }

  async function addToCalendar() {
    return CALENDAR_FEEDBACK[await calendar.addEvent(createCalendarEvent(graph))];
  }

  return {
    feedback,
    isCancelling,
    dismissFeedback: () => setFeedback(null),
    cancelBooking: withFeedback(cancelBooking),
    openReschedule: withFeedback(openReschedule),
    discardRequest: withFeedback(discardRequest),
    changeCorrection: withFeedback(changeCorrection),
    addToCalendar: withFeedback(addToCalendar),
    shareResult: withFeedback(() => sharing.shareText(formatResultText(graph))),
  };
}
