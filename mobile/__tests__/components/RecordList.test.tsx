import { act, fireEvent, render, screen } from '@testing-library/react-native'

import RecordList, { type ItemProps } from '@/components/layout/RecordList'

const VIEWPORT = { width: 360, height: 700 }
const ROW_HEIGHT = 100
const ROW_COUNT = 500
const SCROLL_INTERVAL_MS = 250

// Jest has no layout engine. FlashList's own `jestSetup` replaces these measurements too.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual<object>('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 360, height: 700 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 360, height: 700 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 360, height: 100 }),
}))

const rows = Array.from({ length: ROW_COUNT }, (_, index) => ({ id: String(index) }))
const RowComponent = jest.fn<null, [ItemProps<{ id: string }>]>(() => null)
const listRenderedIds = () => RowComponent.mock.calls.map(([{ item }]) => item.id)

const buildList = (data: typeof rows) => (
  <RecordList
    query={{ data, dataUpdatedAt: 0, error: null, isFetching: false, refetch: jest.fn() }}
    ItemComponent={RowComponent}
    emptyState={{ icon: 'search', title: '', text: '' }}
  />
)

const scrollTo = (y: number) => {
  const [scrollView] = screen.container.queryAll(({ type }) => type === 'RCTScrollView')
  return fireEvent.scroll(scrollView!, {
    nativeEvent: {
      contentOffset: { x: 0, y },
      layoutMeasurement: VIEWPORT,
      contentSize: { ...VIEWPORT, height: ROW_COUNT * ROW_HEIGHT },
    },
  })
}

beforeEach(async () => {
  jest.useFakeTimers()
  await render(buildList(rows))
  await act(() => jest.runOnlyPendingTimersAsync())
})

test('scrolling through 500 rows renders each row once', async () => {
  for (let y = 0; y < ROW_COUNT * ROW_HEIGHT; y += VIEWPORT.height) {
    await scrollTo(y)
    await act(() => jest.advanceTimersByTimeAsync(SCROLL_INTERVAL_MS))
  }

  expect(listRenderedIds().sort()).toEqual(rows.map(({ id }) => id).sort())
})

test('new data renders only the changed row', async () => {
  RowComponent.mockClear()

  await screen.rerender(buildList(rows.with(2, { id: '2' })))

  expect(listRenderedIds()).toEqual(['2'])
})
