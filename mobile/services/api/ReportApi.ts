import { callApi, downloadBytes } from '@/services/apiClient'
import type { QueryOf } from '@/types/operations'

export const getPortfolio = () => callApi('get', '/reports/portfolio', {})

export const listAuditEvents = (query: QueryOf<'/audit-events'>) =>
  callApi('get', '/audit-events', { query })

export const downloadCollections = (query: QueryOf<'/reports/collections'>) =>
  downloadBytes('/reports/collections', { query })

export const downloadLoanBook = () => downloadBytes('/reports/loan-book', {})
