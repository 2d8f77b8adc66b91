import type { Endpoint, Page, ResponseOf } from '@attendance/contract';
import {
  QueryClient,
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import {
  call,
  type CallError,
  type CallOptions,
  type Input,
  type InputArgs,
  type Output,
} from './http';

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // 'always' lets a call fail at once when offline, so that the screen can say so.
      queries: {
        networkMode: 'always',
        staleTime: 30_000,
        retry: (failures, error) =>
          failures < 1 && (error as CallError).status >= 500,
      },
      mutations: { networkMode: 'always' },
    },
  });
}

export function keyOf(endpoint: Endpoint, input?: unknown): unknown[] {
  return [endpoint.path, input ?? {}];
}

const untypedCall = call as (
  endpoint: Endpoint,
  input: unknown,
  options: CallOptions,
) => Promise<never>;

export interface ReadOptions {
  enabled?: boolean;
  staleTime?: number;
  refetchInterval?: number;
  timeoutMs?: number;
  /** Keep showing the last answer while the input changes, as a search box wants. */
  keepLast?: boolean;
}

function queryOptions(endpoint: Endpoint, { keepLast, ...rest }: ReadOptions) {
  return {
    ...rest,
    meta: { topics: endpoint.topics },
    placeholderData: keepLast ? keepPreviousData : undefined,
  };
}

/** Reads a call, and again whenever a live event on one of its topics arrives. */
export function useRead<E extends Endpoint>(
  endpoint: E,
  ...[input, options = {}]: InputArgs<E, ReadOptions>
): UseQueryResult<Output<E>, CallError> {
  return useQuery<Output<E>, CallError>({
    queryKey: keyOf(endpoint, input),
    queryFn: ({ signal }) =>
      untypedCall(endpoint, input, { signal, timeoutMs: options.timeoutMs }),
    ...queryOptions(endpoint, options),
  });
}

export type ItemOf<E> = ResponseOf<E> extends Page<infer Item> ? Item : never;

export type PagesResult<E> = UseInfiniteQueryResult<
  InfiniteData<ResponseOf<E>>,
  CallError
> & { items: ItemOf<E>[]; loadMore(): void };

/** Reads a list page by page. */
export function usePages<E extends Endpoint>(
  endpoint: E,
  ...[input, options = {}]: InputArgs<E, ReadOptions>
): PagesResult<E> {
  const given = (input ?? {}) as { query?: object };
  const result = useInfiniteQuery<Page<ItemOf<E>>, CallError>({
    queryKey: [...keyOf(endpoint, input), 'pages'],
    initialPageParam: undefined,
    queryFn: ({ pageParam: cursor, signal }) =>
      untypedCall(
        endpoint,
        { ...given, query: { ...given.query, cursor } },
        { signal, timeoutMs: options.timeoutMs },
      ),
    getNextPageParam: page => page.next ?? undefined,
    ...queryOptions(endpoint, options),
  });
  const items = useMemo(
    () => result.data?.pages.flatMap(page => page.items) ?? [],
    [result.data],
  );
  // A list asks only once, so the wish is kept: a refetch must not swallow it.
  const list = JSON.stringify(input);
  const loaded = result.data?.pages.length ?? 0;
  const [wish, setWish] = useState({ list, pages: 0 });
  const { hasNextPage, isFetching, isError, fetchNextPage } = result;
  const due =
    wish.list === list &&
    wish.pages > loaded &&
    hasNextPage &&
    !isFetching &&
    !isError;
  useEffect(() => {
    if (due) void fetchNextPage({ cancelRefetch: false });
  }, [due, loaded, fetchNextPage]);
  const loadMore = (): void => {
    if (!hasNextPage) return;
    if (isError && !isFetching) void fetchNextPage();
    if (wish.list !== list || wish.pages <= loaded)
      setWish({ list, pages: loaded + 1 });
  };
  return { ...result, items, loadMore } as PagesResult<E>;
}

export interface WriteOptions<E> extends CallOptions {
  onSuccess?(result: Output<E>): void;
}

/** Makes a change. Whatever is on screen is then read again, so that no list lags behind. */
export function useWrite<E extends Endpoint>(
  endpoint: E,
  { onSuccess, ...options }: WriteOptions<E> = {},
): UseMutationResult<Output<E>, CallError, Input<E>> {
  const queries = useQueryClient();
  return useMutation<Output<E>, CallError, Input<E>>({
    mutationFn: input => untypedCall(endpoint, input, options),
    onSuccess: result => onSuccess?.(result),
    // A refusal often means that the screen was out of date.
    onSettled: () => void queries.invalidateQueries(),
  });
}
