// Builds a test's starting state through the API.

import { readFileSync } from 'node:fs'
import path from 'node:path'

import type { AxiosInstance } from 'axios'

import {
  createApiClient,
  publicApi,
  readSignInCode,
  runManagementCommand,
} from '@/e2e/support/server'
import type {
  AgreementDetail,
  Company,
  Consultation,
  Credentials,
  Dealer,
  KycDocument,
  SaveVehicleRequest,
  VehicleDetail,
} from '@/types/api.generated'

export const PHOTO_PATH = path.join(__dirname, 'photo.jpg')
export const REVIEWER_EMAIL = 'reviewer@example.com'
export const AGENT_EMAIL = 'agent@example.com'
export const BUYER_PHONE = '0772 123456'

export interface TestUser {
  id: string
  api: AxiosInstance
}

export interface Lender {
  agent: TestUser
  companyId: string
  dealerId: string
}

export const signInThroughApi = async (contact: string): Promise<TestUser> => {
  await publicApi.post('/auth/code', { contact })
  const code = await readSignInCode(contact)
  const { data } = await publicApi.post<Credentials>('/auth/verify', { contact, code })
  return { id: data.user.id, api: createApiClient(data.access) }
}

export const createReviewer = (): void => {
  runManagementCommand('create_reviewer', REVIEWER_EMAIL, '--full-name', 'Test Reviewer')
}

export const createLender = async (reviewer: TestUser): Promise<Lender> => {
  const { data: company } = await reviewer.api.post<Company>('/companies', {
    name: 'Test Finance',
    support_phone: '0700000900',
    address: 'Plot 1, Test Road',
  })
  await reviewer.api.post(`/companies/${company.id}/verify`)
  await reviewer.api.post(`/companies/${company.id}/agents`, {
    contact: AGENT_EMAIL,
    full_name: 'Test Agent',
  })
  const agent = await signInThroughApi(AGENT_EMAIL)
  const { data: dealer } = await agent.api.post<Dealer>('/dealers', { name: 'Test Motors' })
  await reviewer.api.post(`/dealers/${dealer.id}/verify`)
  return { agent, companyId: company.id, dealerId: dealer.id }
}

export const createVehicle = async (
  { agent, dealerId }: Lender,
  overrides: Partial<SaveVehicleRequest> = {},
): Promise<VehicleDetail> => {
  const body: SaveVehicleRequest = {
    dealer_id: dealerId,
    make: 'Toyota',
    model: 'Premio',
    year: 2016,
    type: 'sedan',
    price_ugx: 15_000_000,
    mileage_km: 80_000,
    transmission: 'automatic',
    fuel: 'petrol',
    ...overrides,
  }
  return (await agent.api.post<VehicleDetail>('/vehicles', body)).data
}

export const createApprovedBuyer = async (reviewer: TestUser): Promise<TestUser> => {
  const buyer = await signInThroughApi(BUYER_PHONE)
  await buyer.api.patch('/me', { full_name: 'Test Buyer' })
  await buyer.api.post('/me/privacy-consent')
  const form = new FormData()
  form.append('doc_type', 'passport')
  form.append('doc_number', 'A1234567')
  form.append('front_image', new Blob([readFileSync(PHOTO_PATH)]))
  const { data: document } = await buyer.api.post<KycDocument>('/kyc/documents', form)
  await reviewer.api.post(`/kyc/documents/${document.id}/approve`)
  return buyer
}

export const createConsultation = async (
  buyer: TestUser,
  vehicle: VehicleDetail,
): Promise<Consultation> => {
  const { data } = await buyer.api.post<Consultation>('/consultations', {
    company_id: vehicle.company_id,
    vehicle_id: vehicle.id,
    message: 'Can I pay over a year?',
    channel: 'in_app',
  })
  return data
}

/** UGX 12,000,000 at 0% for 12 months, starting today. */
export const createAgreement = async (
  { agent }: Lender,
  buyer: TestUser,
  vehicle: VehicleDetail,
): Promise<AgreementDetail> => {
  await createConsultation(buyer, vehicle)
  const { data } = await agent.api.post<AgreementDetail>('/agreements', {
    buyer_id: buyer.id,
    vehicle_id: vehicle.id,
    principal_ugx: 12_000_000,
    annual_rate_pct: '0',
    term_months: 12,
  })
  return data
}
