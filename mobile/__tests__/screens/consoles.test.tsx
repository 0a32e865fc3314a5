import AsyncStorage from '@react-native-async-storage/async-storage'
import { act, screen, waitFor } from '@testing-library/react-native'

import {
  chooseOption,
  fillField,
  findButton,
  openMenuItem,
  pressButton,
  startApp,
} from '@/__tests__/support/app'
import { agentAccount, kycDocument, reviewerAccount } from '@/dev/fixtures/accounts'
import { pendingPayment } from '@/dev/fixtures/financing'

describe('agent', () => {
  test('the arrears chart opens the loans in arrears', async () => {
    const { server } = await startApp({ account: agentAccount })

    await pressButton(/Arrears by age/)
    await findButton(/Test Buyer/)

    expect(server.listRequests('GET /agreements')).toMatchObject([{ query: { in_arrears: true } }])
  })

  test("recorded cash is the counted amount, against the buyer's request", async () => {
    const { server } = await startApp({
      account: agentAccount,
      payments: [{ ...pendingPayment, method: 'cash', status: 'awaiting_cash' }],
    })
    await openMenuItem('Cash to receive')
    await pressButton(/Test Buyer/)
    await pressButton('Record cash')

    await fillField('Amount received', '900,000')
    await fillField('Receipt number', 'R-101')
    await pressButton('Record cash')
    await screen.findByText('Payment received')

    expect(server.listRequests('POST /cash-receipts')).toMatchObject([
      { body: { payment_id: pendingPayment.id, amount_ugx: 900_000, receipt_no: 'R-101' } },
    ])
  })

  test("no borrower's data is stored on the phone", async () => {
    await startApp({ account: agentAccount })
    await openMenuItem('Loan book')
    await findButton(/Test Buyer/)

    await act(() => jest.advanceTimersByTimeAsync(5_000))

    const storedCache = await AsyncStorage.getItem('query-cache')
    expect(storedCache).toContain('Test Agent')
    expect(storedCache).not.toContain('Test Buyer')
  })
})

describe('reviewer', () => {
  const openDocument = async (document = kycDocument) => {
    const { server } = await startApp({ account: reviewerAccount, documents: [document] })
    await pressButton(/Test Buyer/)
    return server
  }

  test('a number that another account has sent shows a warning', async () => {
    await openDocument({ ...kycDocument, is_duplicate: true })

    expect(await screen.findByText(/^Another account has sent/)).toBeVisible()
  })

  test("a document's image is not cached on disk", async () => {
    await openDocument()

    expect(await screen.findByLabelText('Front side')).toHaveProp('cachePolicy', 'memory')
  })

  test('a preset fills in the rejection reason', async () => {
    const server = await openDocument()

    await pressButton('Reject')
    await chooseOption('Expired')
    await pressButton('Confirm')

    await waitFor(() =>
      expect(server.listRequests('POST /kyc/documents/document-1/reject')).toMatchObject([
        { body: { reason: 'The document has expired.' } },
      ]),
    )
  })
})
