import {
  infiniteQueryOptions,
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query'

import { getNextCursor } from '@/services/pagination'
import type { ScopedKey } from '@/services/queryCache'
import type { Page } from '@/types/operations'

type PageFetcher<Item, Filters> = (query: Filters & { cursor?: string }) => Promise<Page<Item>>

const flattenPages = <Item>({ pages }: InfiniteData<Page<Item>>): Item[] =>
  pages.flatMap((page) => page.results)

export const buildPagedQuery = <Item, Filters extends object>(
  key: ScopedKey,
  fetchPage: PageFetcher<Item, Filters>,
  filters: Filters,
) =>
  infiniteQueryOptions({
    queryKey: [...key, filters],
    queryFn: ({ pageParam }) => fetchPage({ ...filters, cursor: pageParam || undefined }),
    initialPageParam: '',
    getNextPageParam: (page: Page<Item>) => getNextCursor(page),
    select: flattenPages<Item>,
  })

/** Pages through `fetchPage(filters)`. `data` holds the items of every loaded page. */
export const usePagedQuery = <Item, Filters extends object>(
  key: ScopedKey,
  fetchPage: PageFetcher<Item, Filters>,
  filters: Filters,
): UseInfiniteQueryResult<Item[]> => useInfiniteQuery(buildPagedQuery(key, fetchPage, filters))
