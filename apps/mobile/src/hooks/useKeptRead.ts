import {
  useRead,
  type Input,
  type InputArgs,
  type Output,
  type ReadOptions,
} from '@attendance/client';
import type { Endpoint } from '@attendance/contract';
import { useEffect, useMemo } from 'react';
import type { Query } from '../components/states/QueryState';
import { answerKept } from '../redux/kept-slice';
import { useStoreDispatch, useStoreSelector } from '../redux/store';

/** A read that starts from its last answer, also after a restart. The store is unencrypted, so keep nothing personal. */
export function useKeptRead<E extends Endpoint>(
  endpoint: E,
  given: Input<E>,
): Query<Output<E>> {
  const dispatch = useStoreDispatch();
  const { path, response } = endpoint;
  const input = JSON.stringify(given);
  const { data, error, refetch } = useRead(
    endpoint,
    ...([given] as InputArgs<E, ReadOptions>),
  );
  const saved = useStoreSelector(
    ({ kept }) => kept[path]?.find(each => each.input === input)?.answer,
  );

  useEffect(() => {
    if (data !== undefined) dispatch(answerKept({ path, input, answer: data }));
  }, [data, path, input, dispatch]);

  // An earlier version of the app may have saved it.
  const latest = useMemo(
    () => data ?? (response?.safeParse(saved).data as Output<E> | undefined),
    [data, saved, response],
  );
  return { data: latest, error, refetch };
}
