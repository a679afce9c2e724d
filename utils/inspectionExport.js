import { formatDate } from "./dates";
import { getInspectionDate, getVisitBounds } from "./inspectionSchedule";
import { getStatusDisplay } from "./inspectionStatus";
import { getFullAddress, getProjectTitle } from "./projectSummary";

const joinLines = (lines) => lines.filter(Boolean).join("\n");

/** Returns {title, message}: a result with its comments and corrections, as plain text. */
export function formatResultText({ inspection, permit, project, agency }) {
  const { type, inspectorName, resultComments, failedItems, fixedItems } = inspection;
  const title = `${type} inspection: ${getStatusDisplay(inspection).label}`;
  const date = getInspectionDate(inspection, agency);
  const heading = joinLines([
    title,
    getFullAddress(project) ?? project.nickname,
    `Permit ${permit.number}, ${agency.name}`,
    [date && formatDate(date), inspectorName].filter(Boolean).join(", "),
  ]);
  const corrections = failedItems.map(
    (item) => `[${fixedItems.includes(item) ? "x" : " "}] ${item}`,
  );
  const checklist = corrections.length > 0 && joinLines(["Corrections:", ...corrections]);

  return { title, message: [heading, resultComments, checklist].filter(Boolean).join("\n\n") };
}

/** Returns the calendar gateway's event for a booking. */
export function createCalendarEvent({ inspection, permit, project, agency }) {
  const { type, inspectorName, siteContactName, siteContactPhone, notes } = inspection;
  return {
    title: `${type} inspection, ${getProjectTitle(project)}`,
    ...getVisitBounds(inspection, agency),
    timeZone: agency.timezone,
    location: getFullAddress(project) ?? undefined,
    notes: joinLines([
      `Permit ${permit.number}, ${agency.name}`,
      inspectorName && `Inspector: ${inspectorName}`,
      siteContactName && `On site: ${siteContactName}, ${siteContactPhone}`,
      notes,
    ]),
  };
}
