import type { CallError } from '@attendance/client';
import { fileCalls } from '@attendance/contract';
import {
  skipToken,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { downloadFile } from './cache';
import type { LocalFile } from './types';

export * from './cache';
export type * from './types';

/** A stored file as a local one. The bytes behind a reference never change, so it is fetched once. */
export function useStoredFile(
  fileRef: string | null | undefined,
  name?: string,
): UseQueryResult<LocalFile, CallError> {
  return useQuery<LocalFile, CallError>({
    queryKey: ['stored-file', fileRef, name],
    queryFn: fileRef
      ? () =>
          downloadFile(
            fileCalls.download,
            { params: { fileRef } },
            name ?? fileRef,
          )
      : skipToken,
    staleTime: 'static',
  });
}
