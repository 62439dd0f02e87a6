import { fileIdOf, fileRoutes } from '@shoal/core/contract/files';
import type { JsonRoute, Reply, Sent } from '@shoal/core/contract/route';
import type { ApiError, FieldMessages } from '@shoal/core/errors';
import {
  type QueryClient,
  useIsMutating,
  useMutation,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useState } from 'react';
import type { LocalFile } from '@/services/api-client';
import { toApiError } from '@/services/api-error';
import { releaseBytes } from '@/services/local-files';
import { useApi } from './api';
import { keys } from './reads';

const KEPT_UNSEEN_MS = 120_000;

function releaseWithQuery(client: QueryClient, file: LocalFile): void {
  const stop = client.getQueryCache().subscribe(({ type, query }) => {
    if (type !== 'removed' || query.state.data !== file) return;
    releaseBytes(file);
    stop();
  });
}

/** A stored file, fetched with the token. A file never changes, so it is fetched once and freed when no longer shown. */
export function useStoredFile(url: string): UseQueryResult<LocalFile> {
  const api = useApi();
  const input = { id: fileIdOf(url) };
  return useQuery({
    queryKey: keys.read(fileRoutes.download, input),
    queryFn: async ({ client }) => {
      const file = await api.download(fileRoutes.download, input);
      releaseWithQuery(client, file);
      return file;
    },
    staleTime: 'static',
    gcTime: KEPT_UNSEEN_MS,
    meta: { transient: true },
  });
}

interface FileUploadOptions<R extends JsonRoute> {
  /** Resolves to null if the user cancels. */
  pickFile: () => Promise<LocalFile | null>;
  onUploaded: (response: Reply<R>) => void;
}

interface FileUpload<R extends JsonRoute> {
  pickAndUpload: () => Promise<void>;
  /** Uploads the last file again, with `input` in place of the hook's own. */
  retryUpload: (input: Sent<R>) => Promise<void>;
  /** From 0 to 1 during the request, and null otherwise. */
  progress: number | null;
  /** The error of the last attempt, from `pickFile`, the request or `onUploaded`. */
  errorMessage?: string;
  errorFields?: FieldMessages;
}

export function useFileUpload<R extends JsonRoute>(
  route: R,
  input: Sent<R>,
  { pickFile, onUploaded }: FileUploadOptions<R>,
): FileUpload<R> {
  const api = useApi();
  const [progress, setProgress] = useState(0);
  const [error, setError] = useState<ApiError>();
  const {
    mutateAsync: sendUpload,
    variables: lastUpload,
    isPending,
  } = useMutation({
    mutationKey: keys.all(route),
    mutationFn: (upload: { file: LocalFile; input: Sent<R> }) =>
      api.call(route, upload.input, { file: upload.file, onProgress: setProgress }),
  });

  async function uploadFile(uploadInput: Sent<R>, pickedFile?: LocalFile): Promise<void> {
    setError(undefined);
    setProgress(0);
    try {
      const file = pickedFile ?? (await pickFile());
      if (file) onUploaded(await sendUpload({ file, input: uploadInput }));
    } catch (cause) {
      setError(toApiError(cause));
    }
  }
  return {
    pickAndUpload: () => uploadFile(input),
    retryUpload: (retryInput) => uploadFile(retryInput, lastUpload?.file),
    progress: isPending ? progress : null,
    errorMessage: error?.message,
    errorFields: error?.fields,
  };
}

/** A form should not be saved while one of its files is still on its way. */
export function useIsUploading(): boolean {
  return useIsMutating({ mutationKey: keys.all(fileRoutes.upload) }) > 0;
}
