import { formatShortDate, formatTime, getLocalDate } from "./dates";
import { getResultDisplay } from "./inspectionStatus";

const EVENT_DISPLAYS = {
  requested: { label: "Requested", tone: "primary" },
  scheduled: { label: "Scheduled", tone: "primary" },
  moved: { label: "Moved by the agency", tone: "warning" },
  reschedule_requested: { label: "New date requested", tone: "primary" },
  in_progress: { label: "In progress", tone: "primary" },
  cancelled: { label: "Cancelled", tone: "neutral" },
  declined: { label: "Declined by the agency", tone: "danger" },
  refused: { label: "Not booked", tone: "danger" },
};

function getEventDisplay({ event, result }) {
  if (EVENT_DISPLAYS[event]) return EVENT_DISPLAYS[event];
  const { label, tone } = getResultDisplay(result);
  return { label: event === "corrected" ? `Result changed: ${label}` : label, tone };
}

/** Returns {label, tone, timeLabel, detail} for each stored event of inspection, oldest first. */
export function listTimelineSteps(inspection, { timezone }, today) {
  const formatDay = (instant) => formatShortDate(getLocalDate(instant, timezone), today);

  return inspection.timeline.map((entry) => {
    const { label, tone } = getEventDisplay(entry);
    const time = formatTime(entry.at, timezone);
    // An event that the agency dated without a time is stored at midnight.
    const hasTime =
      time !== "12:00 AM" && (entry.event !== "completed" || inspection.hasCompletedTime);
    const dateText = entry.scheduledAt && formatDay(entry.scheduledAt);
    // A bare "Scheduled" beside the event's own time would read as the time of the visit.
    const isDateInLabel = dateText && entry.event === "scheduled";
    return {
      label: isDateInLabel ? `${label} for ${dateText}` : label,
      tone,
      timeLabel: hasTime ? `${formatDay(entry.at)}, ${time}` : formatDay(entry.at),
      detail: dateText && !isDateInLabel ? `For ${dateText}` : null,
    };
  });
}
