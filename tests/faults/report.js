import { selectInspection } from "../../context/store/selectors/inspections";
import { findDisplayedMessage } from "./messageOperations";

const MAX_PRINTED_FINDING_COUNT = 40;

const sumCounts = (counts) => Object.values(counts).reduce((sum, count) => sum + count, 0);
const formatCounts = (counts) =>
  Object.entries(counts)
    .map(([name, count]) => `${name} ${count}`)
    .sort()
    .join(", ");

function formatRefusals({ requests, messages }) {
  const refusedRequests = [...requests.values()].filter(
    ({ phone, id }) => phone.select(selectInspection, id)?.syncState === "error",
  );
  const failedMessages = messages.filter((item) => findDisplayedMessage(item)?.state === "failed");
  return [
    `${refusedRequests.length} of ${requests.size} requests`,
    `${failedMessages.length} of ${messages.length} messages`,
  ].join(", ");
}

/** Returns the summary of a run, which ends with its one-line verdict. */
export function formatReport({ scenario, seed, counts, unmatchedFaultCount, findings }) {
  const countFindings = (name) => findings.filter(({ category }) => category === name).length;
  const totals = [
    `${sumCounts(counts.operations)} operations`,
    `${sumCounts(counts.faults) - unmatchedFaultCount} faults`,
    `${countFindings("lost")} lost`,
    `${countFindings("duplicated")} duplicated`,
    ...(countFindings("error") > 0 ? [`${countFindings("error")} server errors`] : []),
  ];
  const cacheVerdict = countFindings("cache") === 0 ? "caches match" : "caches differ";
  return [
    ...findings
      .slice(0, MAX_PRINTED_FINDING_COUNT)
      .map(({ category, description }) => `${category}: ${description}`),
    `Operations: ${formatCounts(counts.operations)}`,
    `Faults: ${formatCounts(counts.faults)}; ${unmatchedFaultCount} of them matched no call`,
    `Visibly refused: ${formatRefusals(scenario)}`,
    `Fault run, seed ${seed}: ${totals.join(", ")}; ${cacheVerdict}`,
  ].join("\n");
}
