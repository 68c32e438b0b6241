import { keepPreviousData, type QueryKey, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useId } from 'react';

import type { Db } from '../store/db';
import type { Page, Store } from '../store/store';
import { useServices } from './services';

const PAGE_SIZE = 20;

/** Data that follows the store. A covered screen waits until it is shown again before it reloads. */
export function useStored<Data>(
  queryKey: QueryKey,
  load: (store: Store) => Promise<Data>,
): Data | undefined {
  const { store } = useServices();
  return useQuery<Data>({
    queryKey,
    queryFn: () => load(store),
    subscribed: useIsFocused(),
    placeholderData: keepPreviousData,
  }).data;
}

/** Runs `load` once per mount. Later writes do not refresh the result, so a form can start from it. */
export function useStoredOnce<Data>(
  queryKey: QueryKey,
  load: (store: Store) => Promise<Data>,
): Data | undefined {
  const { store } = useServices();
  const mountId = useId();
  return useQuery<Data>({
    queryKey: [...queryKey, mountId],
    queryFn: () => load(store),
    staleTime: 'static',
    gcTime: 0,
  }).data;
}

export interface StoredList<Item> {
  items: Item[] | undefined;
  loadMore: () => void;
}

/** A long list that follows the store, a page at a time. */
export function useStoredList<Item>(
  queryKey: QueryKey,
  read: (db: Db, page: Page) => Promise<Item[]>,
): StoredList<Item> {
  const { store } = useServices();
  const { data, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam: offset }) => store.read((db) => read(db, { offset, limit: PAGE_SIZE })),
    initialPageParam: 0,
    getNextPageParam: (page, _pages, offset) =>
      page.length < PAGE_SIZE ? null : offset + PAGE_SIZE,
    select: ({ pages }) => pages.flat(),
    subscribed: useIsFocused(),
  });
  return {
    items: data,
    loadMore: () => void (hasNextPage && fetchNextPage({ cancelRefetch: false })),
  };
}
