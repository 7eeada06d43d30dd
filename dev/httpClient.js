import { randomUUID } from 'node:crypto';

async function readBody(response) {
  const isJson = response.headers.get('content-type')?.startsWith('application/json');
  return isJson ? response.json() : Buffer.from(await response.arrayBuffer());
}

/** Builds a multipart body. A Buffer value is sent as a file; pass a File to choose its name. */
export function buildFormData(fields) {
  const formData = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    formData.append(name, Buffer.isBuffer(value) ? new File([value], name) : value);
  }
  return formData;
}

/**
 * Returns one installation's `get`, `post`, `put`, `patch` and `delete`. Each takes
 * `(path, body?, headers?)` and resolves to `{ status, headers, body }` for any status.
 */
export function createHttpClient(baseUrl, { getToken, installId = randomUUID() } = {}) {
  async function sendRequest(method, path, body, headers) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(baseUrl + path, {
      method,
      body: isJson ? JSON.stringify(body) : body,
      headers: {
        'X-Install-Id': installId,
        ...(isJson && { 'Content-Type': 'application/json' }),
        ...(getToken && { Authorization: `Bearer ${getToken()}` }),
        ...headers,
      },
    });
    return { status: response.status, headers: response.headers, body: await readBody(response) };
  }

  return {
    sendRequest,
    get: (...args) => sendRequest('GET', ...args),
    post: (...args) => sendRequest('POST', ...args),
    put: (...args) => sendRequest('PUT', ...args),
    patch: (...args) => sendRequest('PATCH', ...args),
    delete: (...args) => sendRequest('DELETE', ...args),
  };
}

/** Resolves to the body of a 2xx response, and throws on any other status. */
export async function requireSuccess(responsePromise) {
  const { status, body } = await responsePromise;
  if (status >= 300)
    throw new Error(`Expected a 2xx status, received ${status}: ${JSON.stringify(body)}`);
  return body;
}
