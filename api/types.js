/** JSDoc names for the types in schema.d.ts, which is generated from server/openapi.json. */

/**
 * @typedef {import("./schema").components["schemas"]} Schemas
 * @typedef {Schemas["Agency"]} Agency
 * @typedef {Schemas["AgencyLink"]} AgencyLink
 * @typedef {Schemas["AvailableDates"]} AvailableDates
 * @typedef {Schemas["Contact"]} Contact
 * @typedef {Schemas["Inspection"]} Inspection
 * @typedef {Schemas["Message"]} Message
 * @typedef {Schemas["Notification"]} Notification
 * @typedef {Schemas["Permit"]} Permit
 * @typedef {Schemas["Project"]} Project
 * @typedef {Schemas["RouteInfo"]} RouteInfo
 * @typedef {Schemas["Session"]} Session
 * @typedef {Schemas["SyncPage"]} SyncPage
 * @typedef {Schemas["Thread"]} Thread
 * @typedef {Schemas["User"]} User
 */

export {};
