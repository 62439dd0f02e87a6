import { randomUUID } from 'node:crypto';
import { ApiError } from '@shoal/core/errors';
import { createKeyedMutex } from '@/lib/queue/mutex';
import { applyRecords } from '@/lib/queue/overlay';
import { EntryQueue } from '@/lib/queue/queue';
import { createUnreachableError } from '@/services/api-error';

// A transport decides the outcome of a request. Calling its `deliverRequest` argument runs it on the server.
export const ONLINE = (deliverRequest, _route?, _input?) => deliverRequest();
export const OFFLINE = () => Promise.reject(createUnreachableError());
export const RESPONSE_LOST = (deliverRequest) => deliverRequest().then(OFFLINE, OFFLINE);
export const CAPTIVE_PORTAL = async () => '<html>Sign in to this network</html>';
export const createErrorTransport = (status) => () =>
  Promise.reject(new ApiError(status, `Status ${status}`));

/** The storage and network of one phone or browser. Several queues on it behave like several tabs. */
export class FakeDevice {
  transport = ONLINE;
  isStorageFull = false;
  storedValues = new Map();
  receiptContents = new Map();
  pickerCache = new Map();
  private cachedEntries = new Map();
  private inFlightRequests = [];
  private process = createProcess();

  pickFile(content) {
    const uri = `file:///cache/${randomUUID()}.jpeg`;
    this.pickerCache.set(uri, content);
    return { uri, name: 'photo.jpeg', type: 'image/jpeg' };
  }

  /** Starts a queue that is signed in as the user of `server`. */
  openQueue(server) {
    const queue = new EntryQueue({
      userId: server.userId,
      api: this.bindToProcess({
        call: (route, input, options) => this.sendRequest(server, route, input, options),
      }),
      storage: this.bindToProcess({
        getAllKeys: () => [...this.storedValues.keys()],
        getItem: (key) => this.storedValues.get(key) ?? null,
        setItem: (key, value) => {
          if (this.isStorageFull) throw new Error('QuotaExceededError');
          this.storedValues.set(key, value);
        },
        removeItem: (key) => this.storedValues.delete(key),
      }),
      receiptStore: this.bindToProcess({
        saveFile: (name, { uri }) => this.receiptContents.set(name, this.pickerCache.get(uri)),
        getFile: ({ name, type }) =>
          this.receiptContents.has(name) ? { name, type, content: this.receiptContents.get(name) } : null,
        deleteFile: (name) => this.receiptContents.delete(name),
      }),
      listener: this.bindToProcess({
        onEntrySaved: (entry) => this.cachedEntries.set(entry.client_id, entry),
        onEntryDeleted: (entry) => this.cachedEntries.delete(entry.client_id),
        onSyncFinished: () => undefined,
      }),
      runExclusive: this.process.runExclusive,
      createUuid: randomUUID,
    });
    this.process.queues.push(queue);
    void queue.start();
    return queue;
  }

  /** Halts every queue at its next I/O call and releases its locks. In-flight requests still reach the server. */
  async killProcess() {
    this.process.isKilled = true;
    for (const queue of this.process.queues) queue.stop();
    this.process = createProcess();
    await Promise.allSettled(this.inFlightRequests.splice(0));
  }

  /** Returns what the Work tab would show to `userId`. */
  getItems(userId) {
    const entries = [...this.cachedEntries.values()].filter((entry) => entry.entered_by === userId);
    const records = [...this.storedValues]
      .filter(([key]) => key.includes(userId))
      .map(([, json]) => JSON.parse(json));
    return applyRecords(entries, records);
  }

  private sendRequest(server, route, input, options) {
    const deliverRequest = () => {
      const response = server.call(route, input, options);
      this.inFlightRequests.push(response);
      return response;
    };
    return this.transport(deliverRequest, route, input);
  }

  /** Makes each of `methods` async. Once the current process is killed, a call does nothing and never resolves. */
  private bindToProcess(methods) {
    const { process } = this;
    const bindMethod =
      (method) =>
      async (...args) =>
        process.isKilled ? new Promise(() => {}) : method(...args);
    return Object.fromEntries(Object.entries(methods).map(([name, method]) => [name, bindMethod(method)]));
  }
}

function createProcess() {
  return { isKilled: false, queues: [], runExclusive: createKeyedMutex() };
}
