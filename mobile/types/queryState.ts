/** The part of a React Query result that components read. */
export interface QueryState<Data = unknown> {
  data: Data | undefined
  dataUpdatedAt: number
  error: Error | null
  isFetching: boolean
  refetch: () => Promise<unknown>
}

export interface ListQueryState<Item> extends QueryState<Item[]> {
  hasNextPage?: boolean
  isFetchingNextPage?: boolean
  fetchNextPage?: () => Promise<unknown>
}
