import { locate, type Route } from '@shoal/core/contract/route';
import { ApiError, type ErrorBody } from '@shoal/core/errors';
import axios, { type AxiosRequestConfig, type AxiosResponse, isAxiosError } from 'axios';
import { deviceZone } from '@/lib/today';
import type { ApiClient, CallOptions } from './api-client';
import { toApiError, createUnreachableError } from './api-error';
import { formPart, keepBytes } from './local-files';

const CALL_TIMEOUT_MS = 20_000;
const TRANSFER_TIMEOUT_MS = 300_000;

async function uploadConfig({ file, onProgress }: CallOptions): Promise<AxiosRequestConfig> {
  if (!file) return {};
  const data = new FormData();
  data.append('file', await formPart(file));
  return {
    data,
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: TRANSFER_TIMEOUT_MS,
    onUploadProgress: ({ progress }) => onProgress?.(progress ?? 0),
  };
}

/** A download requests bytes, so its error body is an `ArrayBuffer` too. */
function readErrorBody({ data, headers }: AxiosResponse<unknown>): Partial<ErrorBody> | undefined {
  const isEncodedJson = data instanceof ArrayBuffer && String(headers['content-type']).includes('json');
  return (isEncodedJson ? JSON.parse(new TextDecoder().decode(data)) : data) as
    Partial<ErrorBody> | undefined;
}

function convertRequestError(error: unknown): ApiError {
  if (!isAxiosError(error)) return toApiError(error);
  if (!error.response?.status) return createUnreachableError();

  // `details` is undefined if a proxy in front of the server responded in its own format.
  const details = readErrorBody(error.response)?.error;
  const message = details?.message ?? 'Shoal could not answer. Try again in a moment.';
  return new ApiError(error.response.status, message, details?.fields);
}

export function createHttpClient(serverUrl: string, token: string | null): ApiClient {
  async function sendRequest<T>(
    route: Route,
    input: object,
    config: AxiosRequestConfig,
  ): Promise<AxiosResponse<T>> {
    const { url, body } = locate(route, input);
    try {
      return await axios.request<T>({
        baseURL: serverUrl,
        url,
        method: route.method,
        data: body,
        timeout: CALL_TIMEOUT_MS,
        ...config,
        headers: { Authorization: token && `Bearer ${token}`, 'Time-Zone': deviceZone(), ...config.headers },
      });
    } catch (error) {
      throw convertRequestError(error);
    }
  }

  return {
    async call(route, input, options = {}) {
      const response = await sendRequest<never>(route, input, {
        signal: options.signal,
        ...(await uploadConfig(options)),
      });
      return response.data;
    },
    async download(route, input) {
      const { data, headers } = await sendRequest<ArrayBuffer>(route, input, {
        responseType: 'arraybuffer',
        timeout: TRANSFER_TIMEOUT_MS,
      });
      const name = /filename="?([\w.-]+)/.exec(String(headers['content-disposition']))?.[1] ?? 'shoal';
      return keepBytes(data, name, String(headers['content-type']).replace(/;.*/, ''));
    },
  };
}
