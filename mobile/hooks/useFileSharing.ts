import { useDeviceServices } from '@/context/DeviceContext'
import * as AccountApi from '@/services/api/AccountApi'
import * as AgreementApi from '@/services/api/AgreementApi'
import * as PaymentApi from '@/services/api/PaymentApi'
import * as ReportApi from '@/services/api/ReportApi'
import type { Agreement, Payment } from '@/types/api.generated'
import type { QueryOf } from '@/types/operations'

const MIME_TYPES = { pdf: 'application/pdf', csv: 'text/csv', json: 'application/json' }

/** Each function downloads a document and opens the phone's share sheet with it. */
export const useFileSharing = () => {
  const { shareFile } = useDeviceServices()
  const shareDownload = async (
    name: string,
    type: keyof typeof MIME_TYPES,
    download: Promise<ArrayBuffer>,
  ) =>
    shareFile({
      name: `yange-${name}.${type}`,
      mimeType: MIME_TYPES[type],
      content: await download,
    })

  return {
    shareReceipt: ({ id, reference }: Payment) =>
      shareDownload(`receipt-${reference}`, 'pdf', PaymentApi.downloadReceipt(id)),
    shareStatement: ({ id, reference }: Agreement) =>
      shareDownload(`statement-${reference}`, 'pdf', AgreementApi.downloadStatement(id)),
    shareCollections: (range: QueryOf<'/reports/collections'>) =>
      shareDownload(
        `collections-${range.start_date}-${range.end_date}`,
        'csv',
        ReportApi.downloadCollections(range),
      ),
    shareLoanBook: () => shareDownload('loan-book', 'csv', ReportApi.downloadLoanBook()),
    sharePersonalData: () => shareDownload('my-data', 'json', AccountApi.downloadPersonalData()),
  }
}
