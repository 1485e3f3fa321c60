import ApiError, { createUnreachableError } from './ApiError';

export const HTTP_TIMEOUT_MS = 15_000;

/** Sends one request and reads its body within HTTP_TIMEOUT_MS. Resolves to `{ status, text, date }`. */
export async function fetchText(fetch, url, init) {
  const controller = new AbortController();
  const timeout = setTimeout(() => controller.abort(), HTTP_TIMEOUT_MS);
  try {
    const response = await fetch(url, { ...init, signal: controller.signal });
    return { status: response.status, text: await response.text(), date: response.headers.get('Date') };
  } finally {
    clearTimeout(timeout);
  }
}

/** Returns the JSON of a successful response (`null` for 204), and throws an ApiError for any other. */
export function parseResponse({ status, text }) {
  if (status === 204) return null;

  let body;
  try {
    body = JSON.parse(text);
  } catch {
    throw createUnreachableError(`The response with status ${status} is not JSON`);
  }
  if (status >= 200 && status < 300) return body;
  if (typeof body?.code !== 'string' || typeof body.message !== 'string') {
    throw createUnreachableError(`The response with status ${status} is not an API error body`);
  }
  throw new ApiError({ ...body, status });
}
