/** Contractors and their phones on a running stack. */
import { configure, waitFor } from "@testing-library/react-native";
import { randomInt } from "node:crypto";

import { saveCredentials } from "../../../context/store/credentials";
import { createFakeServices } from "../../support/createFakeServices";
import { renderApp } from "../../support/renderApp";

jest.setTimeout(180_000);
// Shorter than the app's fallback sync interval, so a live update cannot pass without the socket.
configure({ asyncUtilTimeout: 45_000 });

const cleanups = [];

// Sockets and responses update the app at any time, as on a phone, so act() cannot wrap them.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

afterEach(() => Promise.all(cleanups.splice(0).map((cleanUp) => cleanUp())));

/** Runs cleanUp after the current test. */
export const addCleanup = (cleanUp) => cleanups.push(cleanUp);

/** Returns an address that no other test uses: permits at one address share a project. */
const createAddress = () => `${randomInt(1e7, 1e8)} Elm St`;

/** Returns an agency account's spec with a phone number, and an address for each record. */
export function buildAccountSpec(records, fields) {
  const addressedRecords = records.map((record) => ({ address: createAddress(), ...record }));
  return { phone: "(555) 010-0142", ...fields, records: addressedRecords };
}

async function unlinkAgencies(contractor) {
  for (const { id } of await contractor.listEntities("agencyLinks")) {
    await contractor.sendRequest("DELETE", `/agency-links/${id}`);
  }
}

/** Creates a contractor who has linked the agencies of records. Unlinks them after the test. */
export async function createContractor(stack, records, fields) {
  const contractor = await stack.createContractor(buildAccountSpec(records, fields));
  // The workers would otherwise keep polling the permits of every finished test.
  if (records.length > 0) addCleanup(() => unlinkAgencies(contractor));
  return contractor;
}

/** Returns the services of a new phone, whose in-app browser signs in to agencies as account. */
export function createPhoneServices(stack, account, overrides) {
  const services = createFakeServices({ apiUrl: stack.apiUrl, clock: stack.clock, ...overrides });
  services.agencySignIn.open.mockImplementation(async (authorizationUrl) => {
    const returnUrl = await stack.completeAgencySignIn(authorizationUrl, account);
    return Object.fromEntries(new URL(returnUrl).searchParams);
  });
  return services;
}

/** Returns the services of a phone with a session of its own for contractor, and no cache. */
export async function createSignedInServices(stack, contractor, overrides) {
  const services = createPhoneServices(stack, contractor.account, overrides);
  const { user, tokens } = await stack.signIn({ email: contractor.email });
  await saveCredentials(services, { ...tokens, userId: user.id });
  return services;
}

/**
 * Opens the app as a new contractor who holds records. Resolves with the result of renderApp, the
 * `contractor`, and the agency's `records` and first `record`.
 */
export async function startPhone(stack, records, serviceOverrides) {
  const contractor = await createContractor(stack, records);
  const services = await createSignedInServices(stack, contractor, serviceOverrides);
  const app = await renderApp({ services });
  const { records: agencyRecords } = contractor.account;
  return { ...app, contractor, records: agencyRecords, record: agencyRecords[0] };
}

/** Resolves with the notification whose title matches titlePattern, once the phone displays it. */
export function waitForNotification({ services }, titlePattern) {
  return waitFor(() => {
    const { displayed } = services.pushGateway;
    expect(displayed.map(({ title }) => title)).toContainEqual(expect.stringMatching(titlePattern));
    return displayed.find(({ title }) => titlePattern.test(title));
  });
}

/** Resolves with the inspections that the agency holds as requested or scheduled on record. */
export async function listOpenInspections(stack, record) {
  const { inspections } = await stack.control.getRecord(record.id);
  return inspections.filter(({ state }) => ["requested", "scheduled"].includes(state));
}
