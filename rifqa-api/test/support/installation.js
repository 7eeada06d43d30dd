import { createHttpClient } from '../../../dev/httpClient.js';

export const UNKNOWN_CODE = 'ZZZZZZZZ';

/** A signed-out client with an id of its own. `address` needs a server with TRUST_PROXY=1. */
export function createInstallation(server, { address } = {}) {
  const client = createHttpClient(server.url);
  const headers = address && { 'X-Forwarded-For': address };
  return {
    ...client,
    signInWithCard: (code) => client.post('/auth/card', { code }, headers),
    signInWithPassword: (email, password) =>
      client.post('/auth/staff', { email, password }, headers),
    refreshSession: ({ refreshToken }) => client.post('/auth/refresh', { refreshToken }),
  };
}

/** Returns a client that sends the access token of the sign-in response `session`. */
export function createSessionClient(server, session) {
  return createHttpClient(server.url, { getToken: () => session.token });
}
