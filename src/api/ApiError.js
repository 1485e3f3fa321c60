/** The request got no answer from Doorbook's server: no network, a timeout, or a body that is not our JSON. */
export const UNREACHABLE = 'unreachable';

/**
 * A failed request. `code` is the server's error code, or UNREACHABLE.
 * @see {import('./schema').components['schemas']['Error']}
 */
export default class ApiError extends Error {
  constructor({ code, message, status = 0, fields = {} }) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.fields = fields;
  }

  /** Whether the same request may succeed later without any change. */
  get isRetryable() {
    return this.code === UNREACHABLE || [401, 408, 429].includes(this.status) || this.status >= 500;
  }
}

export function createUnreachableError(message) {
  return new ApiError({ code: UNREACHABLE, message });
}
