/** Route names, each with its params. */
export const ROUTES = {
  SIGN_IN: "SignIn",
  LINK_AGENCIES: "LinkAgencies",
  /** Parent of the three tabs: `{ screen }`. */
  TABS: "Tabs",
  PROJECTS: "Projects",
  INSPECTIONS: "Inspections",
  MESSAGES: "Messages",
  TODAY: "Today",
  SETTINGS: "Settings",
  /** `{ projectId, section? }` */
  PROJECT_DETAIL: "ProjectDetail",
  /** `{ permitId }` */
  PERMIT_HISTORY: "PermitHistory",
  /** `{ projectId, permitId?, type?, draftId?, reinspectionOfId? }` */
  REQUEST_INSPECTION: "RequestInspection",
  /** `{ inspectionId }` */
  RESCHEDULE_INSPECTION: "RescheduleInspection",
  /** `{ inspectionId }` */
  INSPECTION_DETAIL: "InspectionDetail",
  /** `{ threadId }` */
  THREAD: "Thread",
};
