import type { DownloadRoute, JsonRoute, Reply, Sent } from '@shoal/core/contract/route';

/** A file on this device: a `file:` address on a phone, a `blob:` or `data:` address on the web. */
export interface LocalFile {
  uri: string;
  name: string;
  type: string;
}

export interface CallOptions {
  signal?: AbortSignal;
  /** The file, for a route that takes an upload. */
  file?: LocalFile;
  /** Hears how much of the upload has gone, from 0 to 1. */
  onProgress?: (share: number) => void;
}

/** Speaks for one token only, so nothing that one account began can finish under another. */
export interface ApiClient {
  call<R extends JsonRoute>(route: R, input: Sent<R>, options?: CallOptions): Promise<Reply<R>>;
  download<R extends DownloadRoute>(route: R, input: Sent<R>): Promise<LocalFile>;
}
