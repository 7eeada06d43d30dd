import { create as createAxios } from 'axios';
import { commonRefusals } from 'rifqa-core';
import {
  addPendingRevocation,
  getAccount,
  removeAccount,
  removePendingRevocation,
  updateAccount,
  useAccountStore,
} from './accountStore';
import { ApiError, toApiError, UNREACHABLE } from './apiError';
import { reportReachability } from './connectivity';
import { loadInstallId, readTokens, writeTokens } from './credentials';
import { i18n } from './i18n';
import { showErrorToast } from './toast';

export const REQUEST_TIMEOUT_MS = 5000;
const FILE_TIMEOUT_MS = 120_000;

const isSignedOutError = (error) => error.code === commonRefusals.NOT_SIGNED_IN.code;

/** A value with a `formPart` is a file from `filePicker`. Null and undefined are omitted. */
function toFormData(fields) {
  const formData = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    if (value !== null && value !== undefined)
      formData.append(name, value.formPart ?? String(value));
  }
  return formData;
}

/** Every call resolves to the response body or rejects with an ApiError. */
export function createApiClient({ baseUrl, adapter }) {
  const http = createAxios({ baseURL: baseUrl, timeout: REQUEST_TIMEOUT_MS, adapter });
  const pendingRefreshes = new Map();
  let installIdPromise;
  let pendingHealthCheck = null;
  let isRevoking = false;

  async function sendRequest(config, token) {
    installIdPromise ??= loadInstallId();
    const headers = {
      ...config.headers,
      'Accept-Language': i18n.language,
      'X-Install-Id': await installIdPromise,
      Authorization: token && `Bearer ${token}`,
    };
    try {
      const response = await http.request({ ...config, headers });
      if (response.headers['content-type']?.startsWith('text/html')) {
        throw new Error('Received text/html, probably from a captive portal');
      }
      reportReachability(true);
      sendPendingRevocations();
      return response.data;
    } catch (cause) {
      const error = toApiError(cause);
      reportReachability(error.code !== UNREACHABLE);
      throw error;
    }
  }

  /** Runs whenever the server has answered. A revocation that fails stays for the next run. */
  async function sendPendingRevocations() {
    const { pendingRevocations } = useAccountStore.getState();
    if (isRevoking || pendingRevocations.length === 0) return;
    isRevoking = true;
    await Promise.allSettled(
      pendingRevocations.map(async (revocation) => {
        await sendRequest({ method: 'POST', url: '/auth/revoke', data: revocation });
        removePendingRevocation(revocation);
      }),
    );
    isRevoking = false;
  }

  /** Signs out on the device at once, and on the server as soon as it can be reached. */
  async function signOut(account) {
    addPendingRevocation(account);
    await removeAccount(account.id);
    await sendPendingRevocations();
  }

  async function rotateTokens(accountId, expiredToken) {
    const stored = await readTokens(accountId);
    if (stored && stored.token !== expiredToken) return stored;
    try {
      if (!stored) throw new ApiError({ code: commonRefusals.NOT_SIGNED_IN.code }, 401);
      const data = { refreshToken: stored.refreshToken };
      const session = await sendRequest({ method: 'POST', url: '/auth/refresh', data });
      // The account may have signed out while the refresh was in flight.
      if (getAccount(accountId)) await writeTokens(accountId, session);
      updateAccount(session.person);
      return session;
    } catch (error) {
      if (isSignedOutError(error) && getAccount(accountId)) {
        await removeAccount(accountId);
        showErrorToast(error);
      }
      throw error;
    }
  }

  /** Parallel requests of one account share one refresh. */
  function refreshTokens(accountId, expiredToken) {
    if (!pendingRefreshes.has(accountId)) {
      const refresh = rotateTokens(accountId, expiredToken);
      pendingRefreshes.set(
        accountId,
        refresh.finally(() => pendingRefreshes.delete(accountId)),
      );
    }
    return pendingRefreshes.get(accountId);
  }

  async function sendAccountRequest(accountId, config) {
    if (!accountId) return sendRequest(config);
    const token = (await readTokens(accountId))?.token;
    try {
      return await sendRequest(config, token);
    } catch (error) {
      if (!isSignedOutError(error)) throw error;
      return sendRequest(config, (await refreshTokens(accountId, token)).token);
    }
  }

  /** Returns the calls of one account, or anonymous ones for null. `viewedSeasonId` is read-only. */
  function forAccount(accountId, viewedSeasonId) {
    async function send(method, url, config) {
      if (viewedSeasonId && method !== 'GET' && !url.startsWith('/auth/')) {
        throw new ApiError({ code: 'SEASON_READ_ONLY' });
      }
      const params = { seasonId: viewedSeasonId, ...config?.params };
      return sendAccountRequest(accountId, { ...config, method, url, params });
    }
    return {
      get: (url, params, config) => send('GET', url, { ...config, params }),
      post: (url, data, config) => send('POST', url, { ...config, data }),
      put: (url, data, config) => send('PUT', url, { ...config, data }),
      patch: (url, data, config) => send('PATCH', url, { ...config, data }),
      delete: (url, config) => send('DELETE', url, config),
      upload: (url, fields, { method = 'POST', headers, ...config } = {}) =>
        send(method, url, {
          ...config,
          data: toFormData(fields),
          headers: { ...headers, 'Content-Type': 'multipart/form-data' },
          timeout: FILE_TIMEOUT_MS,
        }),
      /** Resolves to a Uint8Array. */
      download: async (url, params) =>
        new Uint8Array(
          await send('GET', url, { params, responseType: 'arraybuffer', timeout: FILE_TIMEOUT_MS }),
        ),
    };
  }

  /** Updates the online state. Parallel calls share one request. It never rejects. */
  async function checkHealth() {
    pendingHealthCheck ??= Promise.allSettled([sendRequest({ url: '/health' })]);
    await pendingHealthCheck;
    pendingHealthCheck = null;
  }

  return { baseUrl, forAccount, checkHealth, signOut };
}
