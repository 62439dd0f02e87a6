import { locate, type Route } from '@shoal/core/contract/route';
import axios, { type AxiosRequestConfig, type AxiosResponse, isAxiosError } from 'axios';
import { deviceZone } from '@/lib/today';
import type { ApiClient, CallOptions } from './api-client';
import { toApiError } from './api-error';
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

/** A download asks for bytes, so its refusal arrives as bytes too. */
function withReadableBody(error: unknown): unknown {
  const response = isAxiosError(error) ? error.response : undefined;
  if (response?.data instanceof ArrayBuffer && String(response.headers['content-type']).includes('json')) {
    response.data = JSON.parse(new TextDecoder().decode(response.data)) as unknown;
  }
  return error;
}

export function httpClient(serverUrl: string, token: string | null): ApiClient {
  async function send<T>(route: Route, input: object, config: AxiosRequestConfig): Promise<AxiosResponse<T>> {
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
      throw toApiError(withReadableBody(error));
    }
  }

  return {
    async call(route, input, options = {}) {
      const response = await send<never>(route, input, {
        signal: options.signal,
        ...(await uploadConfig(options)),
      });
      return response.data;
    },
    async download(route, input) {
      const { data, headers } = await send<ArrayBuffer>(route, input, {
        responseType: 'arraybuffer',
        timeout: TRANSFER_TIMEOUT_MS,
      });
      const name = /filename="?([\w.-]+)/.exec(String(headers['content-disposition']))?.[1] ?? 'shoal';
      return keepBytes(data, name, String(headers['content-type']).replace(/;.*/, ''));
    },
  };
}
