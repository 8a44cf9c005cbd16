import { create as createHttpClient, isAxiosError } from 'axios';

/**
 * @typedef {import('./schema').components['schemas']} Schemas
 * @typedef {ReturnType<typeof createApi>} Api
 */

const REQUEST_TIMEOUT_MS = 10_000;

/** A failed request. Unlike axios's error, it holds neither the token nor the request's body. */
export class ApiError extends Error {
  /** @param {import('axios').AxiosError<Schemas['ErrorResponse']>} axiosError */
  constructor({ config, response, message }) {
    super(`${config.method.toUpperCase()} ${config.url}: ${response?.data?.message ?? message}`);
    /** `null` when no response arrived. */
    this.status = response?.status ?? null;
    this.recordId = response?.data?.recordId ?? null;
  }
}

function buildAuthorizationConfig(token) {
  return { headers: { Authorization: `Bearer ${token}` } };
}

export function createApi(baseUrl) {
  const httpClient = createHttpClient({ baseURL: baseUrl, timeout: REQUEST_TIMEOUT_MS });
  httpClient.interceptors.response.use(
    (response) => response.data,
    (error) => Promise.reject(isAxiosError(error) ? new ApiError(error) : error),
  );

  return {
    /** @type {(body: Schemas['SignInCodeRequest']) => Promise<void>} */
    requestCode: (body) => httpClient.post('/auth/request', body),
    /** @type {(body: Schemas['VerifyRequest']) => Promise<Schemas['VerifyResponse']>} */
    verifyCode: (body) => httpClient.post('/auth/verify', body),
    /** @type {(token: string, body: Schemas['SyncRequest']) => Promise<Schemas['SyncResponse']>} */
    syncChanges: (token, body) => httpClient.post('/sync', body, buildAuthorizationConfig(token)),
    /** @type {(token: string) => Promise<void>} */
    deleteSession: (token) => httpClient.delete('/auth/session', buildAuthorizationConfig(token)),
    /** @type {(token: string) => Promise<void>} */
    deleteAccountData: (token) =>
      httpClient.delete('/account/data', buildAuthorizationConfig(token)),
  };
}
