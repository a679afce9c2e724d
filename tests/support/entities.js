/**
 * Builders of synced entities. The default ids refer to each other, so one entity of each kind
 * forms a consistent account; pass `id` for every further one.
 */

/** Tuesday 10:00 in Los Angeles. */
export const NOW = "2026-03-03T18:00:00Z";

const createBuilder = (defaults) => (overrides) => ({ ...defaults, ...overrides });

export const buildUser = createBuilder({
  id: "user-1",
  authSubject: "sam@example.com",
  displayName: "Sam Rivera",
  phone: "555-010-0142",
  createdAt: "2026-01-05T18:00:00Z",
  notificationSettings: {
    results: true,
    schedules: true,
    messages: true,
    problems: true,
    reminders: true,
    email: true,
  },
});

export const buildAgency = createBuilder({
  id: "agency-1",
  name: "City of Alder",
  jurisdiction: "Alder, CA",
  timezone: "America/Los_Angeles",
  cancelCutoffHours: 24,
  rescheduleCutoffHours: 24,
  workDays: [1, 2, 3, 4, 5],
  closedDates: [],
  nextDayCutoffTime: null,
  windowHours: { am: { start: "08:00", end: "12:00" }, pm: { start: "12:00", end: "16:00" } },
  phone: "555-010-0100",
  isMessagingEnabled: true,
  permitValidityDays: null,
});

export const buildAgencyLink = createBuilder({
  id: "link-1",
  userId: "user-1",
  agencyId: "agency-1",
  status: "active",
  agencyContractorId: "contractor-1",
  tokenRef: "token-ref-1",
  lastSyncAt: NOW,
  syncErrorCode: null,
});

export const buildProject = createBuilder({
  id: "project-1",
  agencyId: "agency-1",
  externalId: "record-1",
  address: "412 Maple Ave",
  city: "Alder",
  state: "CA",
  postalCode: "95401",
  lat: 38.44,
  lng: -122.71,
  status: "open",
  userId: "user-1",
  nickname: null,
});

export const buildPermit = createBuilder({
  id: "permit-1",
  projectId: "project-1",
  externalId: "record-1",
  number: "BLD-26-0142",
  type: "Residential Addition",
  description: null,
  status: "issued",
  rawStatus: "Issued",
  isImporting: false,
  allowedInspectionTypes: ["Foundation", "Framing", "Insulation", "Final"],
  requiredInspectionTypes: [],
  holds: [],
  estimatedExpiryDate: null,
});

/** Defaults to a request for Thursday that the agency has received. */
export const buildInspection = createBuilder({
  id: "inspection-1",
  permitId: "permit-1",
  externalId: "1001",
  type: "Framing",
  status: "requested",
  rawStatus: null,
  preferredDate: "2026-03-05",
  window: "am",
  scheduledAt: null,
  scheduledEndAt: null,
  hasScheduledTime: false,
  estimatedArrivalStartAt: null,
  estimatedArrivalEndAt: null,
  completedAt: null,
  hasCompletedTime: false,
  inspectorName: null,
  inspectorContactId: null,
  result: "none",
  resultComments: null,
  failedItems: [],
  fixedItems: [],
  siteContactName: "Sam Rivera",
  siteContactPhone: "555-010-0142",
  notes: null,
  requestedByUserId: "user-1",
  syncState: "synced",
  refusalCode: null,
  refusalReason: null,
  cancellationReason: null,
  isCancellable: true,
  isReschedulable: true,
  cancelDeadlineAt: null,
  rescheduleDeadlineAt: null,
  pendingAction: null,
  timeline: [],
  createdAt: "2026-03-02T18:00:00Z",
  updatedAt: "2026-03-02T18:00:00Z",
});

/** Defaults to an inspector. */
export const buildContact = createBuilder({
  id: "contact-1",
  projectId: "project-1",
  role: "inspector",
  name: "Dana Whitfield",
  userId: null,
  phone: null,
  company: null,
  permitIds: ["permit-1"],
});

/** Builds the signed-in user's own Contact. */
export const buildOwnContact = createBuilder(
  buildContact({ id: "contact-own", role: "contractor", name: "Sam Rivera", userId: "user-1" }),
);

export const buildThread = createBuilder({
  id: "thread-1",
  projectId: "project-1",
  permitId: "permit-1",
  participantIds: ["contact-own", "contact-1"],
  lastMessageAt: null,
});

/** Defaults to an unread message from the inspector. */
export const buildMessage = createBuilder({
  id: "message-1",
  threadId: "thread-1",
  senderId: "contact-1",
  body: "I will be there around ten.",
  sentAt: "2026-03-03T17:00:00Z",
  state: "sent",
  failureReason: null,
  readBy: [],
  attachments: [],
});

export const buildNotification = createBuilder({
  id: "notification-1",
  kind: "result",
  category: "results",
  title: "Framing failed",
  body: "412 Maple Ave",
  inspectionId: "inspection-1",
  threadId: null,
  agencyId: null,
  createdAt: NOW,
});

/**
 * Builds an account's rows by collection: one linked agency, project, permit and inspector thread,
 * without inspections or messages. Each collection in `overrides` replaces the default one.
 */
export const buildAccount = createBuilder({
  users: [buildUser()],
  agencies: [buildAgency()],
  agencyLinks: [buildAgencyLink()],
  projects: [buildProject()],
  permits: [buildPermit()],
  inspections: [],
  contacts: [buildOwnContact(), buildContact()],
  threads: [buildThread()],
  messages: [],
});
