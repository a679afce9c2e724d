const { createStackClient } = require("../../../dev/scripts/clients/stackClient");
const { STACK_ADDRESSES_VARIABLE } = require("./settings");

/** Returns the clients of the stack that globalSetup started. */
function connectToStack() {
  return createStackClient(JSON.parse(process.env[STACK_ADDRESSES_VARIABLE]));
}

module.exports = { connectToStack };
