import { API_PREFIX, type JsonRoute, locate, type Reply, type Sent } from '@shoal/core/contract/route';
import {
  ACKNOWLEDGEMENT_TIMEOUT_MS,
  unwrapAcknowledgement,
  type Acknowledgement,
  type ClientEventName,
  type EventPayload,
} from '@shoal/core/contract/socket';
import { ApiError, type ErrorBody } from '@shoal/core/errors';
import { io } from 'socket.io-client';

/** Calls a running server from Node, as one user. A refusal rejects with its `ApiError`. */
export class Client {
  constructor(
    readonly serverUrl: string,
    readonly token?: string,
    readonly headers: Record<string, string> = {},
  ) {}

  /** `url` is the whole path, as a file's is. The reply comes back whatever its status. */
  fetch(method: string, url: string, body?: object): Promise<Response> {
    const isJson = body !== undefined && !(body instanceof FormData);
    return fetch(this.serverUrl + url, {
      method,
      body: isJson ? JSON.stringify(body) : body,
      headers: {
        ...(this.token && { Authorization: `Bearer ${this.token}` }),
        ...(isJson && { 'Content-Type': 'application/json' }),
        ...this.headers,
      },
    });
  }

  async request<T>(method: string, url: string, body?: object): Promise<T> {
    const response = await this.fetch(method, url, body);
    const isJson = response.headers.get('Content-Type')?.includes('json');
    const reply: unknown = await (isJson ? response.json() : response.text());
    if (response.ok) return reply as T;
    const { message, fields } = (reply as ErrorBody).error;
    throw new ApiError(response.status, message, fields);
  }

  call<R extends JsonRoute>(route: R, input: Sent<R>): Promise<Reply<R>> {
    const { url, body } = locate(route, input);
    return this.request(route.method, url, body);
  }

  /** Opens a socket, sends one event and returns its acknowledgement. */
  async emitEvent<Name extends ClientEventName>(
    event: Name,
    payload: EventPayload<Name>,
  ): Promise<Acknowledgement<Name>> {
    const socket = io(this.serverUrl, {
      auth: { token: this.token },
      transports: ['websocket'],
      forceNew: true,
    });
    try {
      return unwrapAcknowledgement<Name>(
        await socket.timeout(ACKNOWLEDGEMENT_TIMEOUT_MS).emitWithAck(event as string, payload),
      );
    } finally {
      socket.close();
    }
  }

  upload<T = { url: string }>(path: string, content: Uint8Array | string, name = 'file'): Promise<T> {
    const form = new FormData();
    form.append('file', new Blob([Buffer.from(content)]), name);
    return this.request('POST', API_PREFIX + path, form);
  }
}
