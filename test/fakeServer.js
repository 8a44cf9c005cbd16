import axios, { AxiosError } from 'axios';
import { createFakeRoutes } from './fakeServerRoutes';

/**
 * @typedef {object} Fault
 * @property {number} [status] Answers with this status instead of handling the request.
 * @property {boolean} [isResponseLost] Handles the request, then fails as a dropped connection does.
 * @property {number} [delayMs] Holds the response back; the client's timeout still applies.
 * @property {() => Promise<unknown>} [beforeResponse] Runs while the response is in flight.
 */

const sleep = (durationMs) => new Promise((resolve) => setTimeout(resolve, durationMs));

/** Answers the requests of every axios client that is created before `stop` is called. */
export function startFakeServer() {
  const { handlers, ...inspectors } = createFakeRoutes();
  const originalAdapter = axios.defaults.adapter;
  const faults = [];
  const server = {
    ...inspectors,
    baseUrl: 'https://backup.test',
    isReachable: true,
    /** @type {{ route: string, token?: string, body?: object }[]} Every attempt, oldest first. */
    requests: [],
    /** @param {Fault} fault Applies to one request, after the faults that are already queued. */
    queueFault: (fault) => void faults.push(fault),
    stop: () => void (axios.defaults.adapter = originalAdapter),
  };

  axios.defaults.adapter = async (config) => {
    const request = {
      route: `${config.method.toUpperCase()} ${config.url}`,
      token: config.headers.get('Authorization')?.replace('Bearer ', ''),
      body: config.data && JSON.parse(config.data),
    };
    server.requests.push(request);
    const networkError = new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    if (!server.isReachable) throw networkError;

    const fault = faults.shift() ?? {};
    const { status, data } = fault.status
      ? { status: fault.status, data: { message: 'Injected fault' } }
      : handlers[request.route](request);
    const response = { status, data: JSON.stringify(data), headers: {}, config };

    await fault.beforeResponse?.();
    if (fault.delayMs) await sleep(Math.min(fault.delayMs, config.timeout));
    if (fault.delayMs >= config.timeout) {
      throw new AxiosError('Timeout exceeded', AxiosError.ECONNABORTED, config);
    }
    if (fault.isResponseLost) throw networkError;
    if (!config.validateStatus(status)) {
      throw new AxiosError(`Status ${status}`, AxiosError.ERR_BAD_RESPONSE, config, null, response);
    }
    return response;
  };
  return server;
}
