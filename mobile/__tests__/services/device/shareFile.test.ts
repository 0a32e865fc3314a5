import { File, Paths } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'

import { deleteSharedFiles, shareFile } from '@/services/device/shareFile'

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }))

const getReceiptFile = () => new File(Paths.cache, 'shared', 'receipt.pdf')

const shareReceipt = () =>
  shareFile({
    name: 'receipt.pdf',
    mimeType: 'application/pdf',
    content: Uint8Array.of(37, 80, 68, 70).buffer,
  })

test('the share sheet gets a file with the downloaded bytes', async () => {
  await shareReceipt()

  expect(shareAsync).toHaveBeenCalledWith(getReceiptFile().uri, { mimeType: 'application/pdf' })
  expect(await getReceiptFile().text()).toBe('%PDF')
})

test('shared files can be deleted', async () => {
  await shareReceipt()

  deleteSharedFiles()

  expect(getReceiptFile().exists).toBe(false)
})
