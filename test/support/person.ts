import { io } from 'socket.io-client';
import { onTestFinished } from 'vitest';
import { Client } from '../../tools/client';

/** Someone who calls the API by its documented paths, so that a test fails when one of them changes. */
export class Person extends Client {
  user;

  get id() {
    return this.user.id;
  }

  get = (path, query?) => this.request('GET', `/v1${path}${query ? `?${new URLSearchParams(query)}` : ''}`);
  post = (path, body?) => this.request('POST', `/v1${path}`, body);
  put = (path, body?) => this.request('PUT', `/v1${path}`, body);
  patch = (path, body?) => this.request('PATCH', `/v1${path}`, body);
  delete = (path) => this.request('DELETE', `/v1${path}`);

  /** Every item of a list, page after page. */
  async all(path, query = {}) {
    const { items, next_cursor } = await this.get(path, query);
    return next_cursor ? [...items, ...(await this.all(path, { ...query, cursor: next_cursor }))] : items;
  }

  async refresh() {
    this.user = await this.get('/me');
    return this;
  }

  /** The same person, on a device in that zone. */
  inZone(zone) {
    return Object.assign(new Person(this.serverUrl, this.token, { 'Time-Zone': zone }), { user: this.user });
  }

  /** A connected socket, closed when the test ends. `heard(event)` gives what it has received. */
  async connect(serverUrl = this.serverUrl) {
    const socket = io(serverUrl, { auth: { token: this.token }, transports: ['websocket'], forceNew: true });
    onTestFinished(() => void socket.close());
    const received = [];
    socket.onAny((event, payload) => received.push({ event, payload }));
    await new Promise((resolve, reject) => socket.once('connect', resolve).once('connect_error', reject));
    const heard = (name) => received.filter(({ event }) => event === name).map(({ payload }) => payload);
    return Object.assign(socket, { heard });
  }
}

/** The `{ status, message, fields }` that a call is refused with. */
export function refusal(call) {
  return call.then(
    (reply) => Promise.reject(new Error(`Expected a refusal, but got ${JSON.stringify(reply)}`)),
    ({ status, message, fields }) => ({ status, message, fields }),
  );
}

/** The statuses of calls that were made together, lowest first. */
export async function statuses(calls) {
  const outcomes = await Promise.allSettled(calls);
  return outcomes.map((outcome) => outcome.reason?.status ?? 200).sort();
}
