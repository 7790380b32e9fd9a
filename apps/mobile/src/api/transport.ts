/** One HTTP exchange: sends a call, and turns whatever goes wrong into an ApiError. */
import { errorReply, serverTimeHeader } from '@surayomi/contract';
import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import type { z } from 'zod';

import { parseJson } from '../lib/text/parseJson';
import { ApiError } from './apiError';

export type Call = Pick<
  AxiosRequestConfig<unknown>,
  'method' | 'url' | 'params' | 'data' | 'signal' | 'timeout'
>;

export interface Transport {
  /** Resolves with the body of a successful reply. */
  send(call: Call, accessToken?: string): Promise<string>;
  serverClockOffset(): number | null;
}

const DEFAULT_TIMEOUT_MS = 12_000;

/** What a status means when it comes from a proxy, without our error body. */
const bareStatusCodes: Record<number, ApiError['code'] | undefined> = {
  401: 'unauthorised',
  413: 'too_large',
  429: 'too_many_attempts',
  502: 'unreachable',
  503: 'unreachable',
  504: 'timeout',
};

export function readReply<Reply>(
  schema: z.ZodType<Reply>,
  body: string,
): Reply {
  const reply = schema.safeParse(parseJson(body));
  if (!reply.success) {
    throw new ApiError('bad_reply');
  }
  return reply.data;
}

function refusal({ status, data }: AxiosResponse<string>): ApiError {
  const reply = errorReply.safeParse(parseJson(data)).data;
  return reply
    ? new ApiError(reply.code, reply.message)
    : new ApiError(bareStatusCodes[status] ?? 'bad_reply', `HTTP ${status}`);
}

function throwUnanswered(error: unknown, deadline: number): never {
  if (axios.isCancel(error)) {
    throw new ApiError('cancelled');
  }
  // Android reports a timeout as it does any failure of the network.
  const timedOut =
    Date.now() >= deadline ||
    (axios.isAxiosError(error) && error.code === 'ETIMEDOUT');
  throw new ApiError(timedOut ? 'timeout' : 'unreachable');
}

export function createTransport(baseUrl: string): Transport {
  const http = axios.create({
    baseURL: baseUrl,
    timeout: DEFAULT_TIMEOUT_MS,
    responseType: 'text',
    transitional: { clarifyTimeoutError: true },
    validateStatus: () => true,
  });
  let clockOffset: number | null = null;

  /** The server read its clock at some moment between `sentAt` and now. */
  function learnClock(serverTime: number, sentAt: number): void {
    if (!Number.isNaN(serverTime)) {
      // Move only as far as this reply proves, so a slow one spoils nothing.
      const atLeast = serverTime - Date.now();
      const atMost = serverTime - sentAt;
      clockOffset = Math.min(Math.max(clockOffset ?? 0, atLeast), atMost);
    }
  }

  return {
    async send(call, accessToken) {
      const headers = accessToken
        ? { Authorization: `Bearer ${accessToken}` }
        : {};
      const sentAt = Date.now();
      const deadline = sentAt + (call.timeout ?? DEFAULT_TIMEOUT_MS);
      const response = await http
        .request<string>({ ...call, headers })
        .catch(error => throwUnanswered(error, deadline));
      learnClock(
        Date.parse(String(response.headers[serverTimeHeader])),
        sentAt,
      );
      if (response.status < 200 || response.status >= 300) {
        throw refusal(response);
      }
      return response.data;
    },
    serverClockOffset: () => clockOffset,
  };
}
