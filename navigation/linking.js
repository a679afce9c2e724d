import { ROUTES } from "../constants/routes";

/** Paths of deep links, such as greentag://inspections/<id>. Each opens above the tabs. */
export const LINKING_CONFIG = {
  initialRouteName: ROUTES.TABS,
  screens: {
    [ROUTES.TABS]: {
      screens: {
        [ROUTES.PROJECTS]: "projects",
        [ROUTES.INSPECTIONS]: "inspections",
        [ROUTES.MESSAGES]: "messages",
      },
    },
    [ROUTES.TODAY]: "today",
    [ROUTES.SETTINGS]: "settings",
    [ROUTES.LINK_AGENCIES]: "agencies",
    [ROUTES.PROJECT_DETAIL]: "projects/:projectId",
    [ROUTES.REQUEST_INSPECTION]: "projects/:projectId/request",
    [ROUTES.PERMIT_HISTORY]: "permits/:permitId",
    [ROUTES.INSPECTION_DETAIL]: "inspections/:inspectionId",
    [ROUTES.RESCHEDULE_INSPECTION]: "inspections/:inspectionId/reschedule",
    [ROUTES.THREAD]: "threads/:threadId",
  },
};
