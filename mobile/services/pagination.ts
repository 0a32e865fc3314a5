import type { Page } from '@/types/operations'

export const getNextCursor = ({ next }: Page<unknown>): string | undefined =>
  next?.match(/[?&]cursor=([^&]+)/)?.[1]

/** For short lists that a picker shows whole. */
export const fetchAllPages = async <Item>(
  fetchPage: (cursor?: string) => Promise<Page<Item>>,
): Promise<Item[]> => {
  const items: Item[] = []
  let cursor: string | undefined
  do {
    const page = await fetchPage(cursor)
    items.push(...page.results)
    cursor = getNextCursor(page)
  } while (cursor)
  return items
}
