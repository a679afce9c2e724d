const axios = require("axios");

const TIMEOUT_MS = 120_000;

/** Returns an axios instance for a stack's server, whose errors name the call and its response. */
function createHttpClient(baseURL) {
  const client = axios.create({ baseURL, timeout: TIMEOUT_MS, adapter: "http", proxy: false });
  client.interceptors.response.use(undefined, ({ config, response, message }) => {
    const outcome = response ? `${response.status} ${JSON.stringify(response.data)}` : message;
    const error = new Error(`${config.method.toUpperCase()} ${config.url} failed: ${outcome}`);
    // Plain values only: Jest cannot pass axios's circular error from a worker to its parent.
    throw Object.assign(error, { status: response?.status, body: response?.data });
  });
  return client;
}

/** Returns sendRequest(method, url, data, config), which resolves with the response's body. */
function createRequestSender(client) {
  return async (method, url, data, config) =>
    (await client.request({ method, url, data, ...config })).data;
}

module.exports = { createHttpClient, createRequestSender };
