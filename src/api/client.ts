import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { z } from 'zod';
import { ApiError, createStatusError } from './errors';
import type { components } from './generated';

export type Schemas = components['schemas'];

export const REQUEST_TIMEOUT_MS = 20_000;

const errorResponseSchema = z.object({
  code: z.string(),
  message: z.string(),
}) satisfies z.ZodType<Schemas['ErrorResponse']>;

type RequestConfig = Omit<AxiosRequestConfig, 'headers'> & {
  headers?: Record<string, string | undefined>;
};

export interface ApiClient {
  /** Resolves for a 2xx status, and rejects with an ApiError otherwise. */
  sendRequest(config: RequestConfig): Promise<AxiosResponse<unknown>>;
}

export function createApiClient(apiUrl: string): ApiClient {
  const instance = axios.create({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    validateStatus: null,
  });
  return {
    async sendRequest(config) {
      const url = config.url ?? '';
      const response = await instance
        .request<unknown>(config)
        .catch((error: unknown) => {
          // The axios error is not kept as the cause: it holds the tokens of the request.
          throw new ApiError('offline', `${url} failed: ${String(error)}`);
        });
      if (response.status >= 200 && response.status < 300) {
        return response;
      }
      if (response.status < 500) {
        // Only the API's own error counts as a refusal. A proxy's 401 or 403 page does not.
        parseReply(errorResponseSchema, response.data);
      }
      throw createStatusError(response.status, url);
    },
  };
}

/** Validates a reply's body or header, and throws the ApiError 'invalidReply' on a mismatch. */
export function parseReply<Value>(
  schema: z.ZodType<Value>,
  reply: unknown,
): Value {
  const result = schema.safeParse(reply);
  if (!result.success) {
    throw new ApiError('invalidReply', z.prettifyError(result.error));
  }
  return result.data;
}
