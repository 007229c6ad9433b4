import {
  useInfiniteQuery,
  type InfiniteData,
  type keepPreviousData,
  type QueryKey,
} from '@tanstack/react-query';
import type { List } from '@wallet/contract';

const allItems = <Item>({ pages }: InfiniteData<List<Item>>) => pages.flatMap(({ items }) => items);

/** Reads a list a page at a time. Its `data` is the items of all the pages so far. */
export const usePagedQuery = <Item>(
  queryKey: QueryKey,
  readPage: (cursor: string | undefined) => Promise<List<Item>>,
  options?: { enabled?: boolean; placeholderData?: typeof keepPreviousData }
) =>
  useInfiniteQuery({
    ...options,
    queryKey,
    queryFn: ({ pageParam }) => readPage(pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ next }) => next,
    select: allItems<Item>,
  });

export type PagedQuery<Item> = ReturnType<typeof usePagedQuery<Item>>;
