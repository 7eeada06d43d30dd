export const UNREACHABLE = 'UNREACHABLE';

/** A refusal from the server, or code UNREACHABLE when no answer came from Rifqa. */
export class ApiError extends Error {
  constructor({ code, message = code, ...details }, status = null) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.details = details;
  }

  /** True when the server may or may not have committed the request. */
  get isOutcomeUnknown() {
    return this.code === UNREACHABLE || this.status >= 500;
  }
}

function readRefusal(response) {
  if (!response?.headers['content-type']?.startsWith('application/json')) return null;
  const isBinary = response.config.responseType === 'arraybuffer';
  return isBinary ? JSON.parse(new TextDecoder().decode(response.data)) : response.data;
}

/** A proxy's or captive portal's error page has no refusal code, and counts as UNREACHABLE. */
export function toApiError(axiosError) {
  const refusal = readRefusal(axiosError.response);
  if (refusal?.code) return new ApiError(refusal, axiosError.response.status);
  return new ApiError({ code: UNREACHABLE, message: axiosError.message });
}
