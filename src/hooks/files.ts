import { fileIdOf, fileRoutes } from '@shoal/core/contract/files';
import {
  type QueryClient,
  useIsMutating,
  useMutation,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useState } from 'react';
import type { LocalFile } from '@/services/api-client';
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

interface Upload {
  /** Gives the stored file's address. */
  send: (file: LocalFile) => Promise<string>;
  /** From 0 to 1 while a file is on its way. */
  progress: number | null;
}

export function useUpload(): Upload {
  const api = useApi();
  const [progress, setProgress] = useState(0);
  const { mutateAsync, isPending } = useMutation({
    mutationKey: keys.all(fileRoutes.upload),
    mutationFn: async (file: LocalFile) => {
      setProgress(0);
      const { url } = await api.call(fileRoutes.upload, {}, { file, onProgress: setProgress });
      return url;
    },
  });
  return { send: mutateAsync, progress: isPending ? progress : null };
}

/** A form should not be saved while one of its files is still on its way. */
export function useIsUploading(): boolean {
  return useIsMutating({ mutationKey: keys.all(fileRoutes.upload) }) > 0;
}
