import { errorBodySchema } from '@logbook/core/api-errors';
import type * as z from 'zod';

const DEFAULT_TIMEOUT_MS = 20_000;

/**
 * Why a call failed. `code` is the API's own, or else "unreachable", "timeout",
 * or "not_the_api" for an answer from a proxy, a portal or some other site.
 */
export class ApiError extends Error {
  constructor(
    readonly code: string,
    readonly status = 0,
    message = code
  ) {
    super(message);
  }
}

/** A token travels with the address that issued it, and so goes nowhere else. */
export interface Endpoint {
  server: string;
  token?: string | null;
}

export interface Call<Answer> {
  /** The method and the path, such as "POST /sync". */
  route: `${'GET' | 'POST' | 'DELETE'} /${string}`;
  body?: unknown;
  answer: z.ZodType<Answer>;
  timeoutMs?: number;
}

/** Makes one call. It fails only with an `ApiError`. */
export async function request<Answer>(
  { server, token }: Endpoint,
  { route, body, answer, timeoutMs = DEFAULT_TIMEOUT_MS }: Call<Answer>
): Promise<Answer> {
  const [method, path] = route.split(' ');
  // Hermes has no AbortSignal.timeout.
  const deadline = new AbortController();
  const timer = setTimeout(() => deadline.abort(), timeoutMs);

  let response: Response, text: string;
  try {
    response = await fetch(`${server}${path}`, {
      method,
      signal: deadline.signal,
      credentials: 'omit',
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && { 'content-type': 'application/json' })
      },
      body: JSON.stringify(body)
    });
    text = await response.text();
  } catch {
    throw new ApiError(deadline.signal.aborted ? 'timeout' : 'unreachable');
  } finally {
    clearTimeout(timer);
  }

  if (response.ok) return read(answer, text, response.status);
  const { code, message } = read(errorBodySchema, text, response.status);
  throw new ApiError(code, response.status, message);
}

function read<Value>(schema: z.ZodType<Value>, text: string, status: number) {
  try {
    return schema.parse(status === 204 ? undefined : JSON.parse(text));
  } catch {
    throw new ApiError('not_the_api', status);
  }
}
