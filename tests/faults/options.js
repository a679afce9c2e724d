import { parseArgs } from "node:util";

const DEFAULT_SEED = "1";
const DEFAULT_OPERATION_COUNT = "1100";
// The accelerated clock must not reach the booking dates during a run.
const MAX_OPERATION_COUNT = 5000;
const MAX_SEED = 2 ** 32;

function parseInteger(name, text, maximum) {
  const value = Number(text);
  if (!Number.isInteger(value) || value < 1 || value > maximum) {
    throw new Error(`${name} must be an integer from 1 to ${maximum}, not "${text}".`);
  }
  return value;
}

/** Returns the run's options. An argument overrides its variable in `environment`. */
export function parseOptions(args, environment) {
  const { values } = parseArgs({
    args,
    options: {
      seed: { type: "string", default: environment.FAULT_SEED || DEFAULT_SEED },
      operations: {
        type: "string",
        default: environment.FAULT_OPERATIONS || DEFAULT_OPERATION_COUNT,
      },
      "disable-idempotency": { type: "boolean", default: false },
    },
  });
  return {
    seed: parseInteger("seed", values.seed, MAX_SEED),
    operationCount: parseInteger("operations", values.operations, MAX_OPERATION_COUNT),
    isIdempotencyDisabled: values["disable-idempotency"],
  };
}
