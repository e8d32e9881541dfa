import type { z } from 'zod';

import { errorResponseSchema } from '../protocol/error-schema';
import { BackendError } from '../services/backend-error';

const REQUEST_TIMEOUT_MS = 20_000;

export type HttpRequest = {
  method: 'GET' | 'POST' | 'PATCH' | 'DELETE';
  path: string;
  token?: string;
  body?: unknown;
};

async function fetchJson(
  serverUrl: string,
  { method, path, token, body }: HttpRequest,
): Promise<{ isSuccess: boolean; json: unknown }> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    const response = await fetch(serverUrl.replace(/\/$/, '') + path, {
      method,
      headers: {
        ...(token !== undefined && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
      },
      body: JSON.stringify(body),
      signal: controller.signal,
    });
    const text = await response.text();
    return { isSuccess: response.ok, json: text === '' ? undefined : JSON.parse(text) };
  } finally {
    clearTimeout(timer);
  }
}

/** Returns the response body, parsed with `responseSchema`. Every failure is a BackendError. */
export async function sendRequest<Result>(
  serverUrl: string,
  request: HttpRequest,
  responseSchema: z.ZodType<Result>,
): Promise<Result> {
  try {
    const { isSuccess, json } = await fetchJson(serverUrl, request);
    if (isSuccess) return responseSchema.parse(json);

    const { code, message, retryAfterSeconds } = errorResponseSchema.parse(json);
    throw new BackendError(code, message, retryAfterSeconds);
  } catch (error) {
    if (error instanceof BackendError) throw error;
    // A body outside the protocol comes from a proxy or a captive portal, whatever its status.
    throw new BackendError('unreachable', `${request.method} ${request.path} failed: ${error}`);
  }
}
