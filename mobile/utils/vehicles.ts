import { toKeySuffix, translate } from '@/lang/translate'
import type { FinancingTerms, Fuel, Transmission, VehicleType } from '@/types/api.generated'
import { formatInteger, formatPercent } from '@/utils/numbers'

export const VEHICLE_TYPES: VehicleType[] = ['sedan', 'hatchback', 'suv', 'van', 'pickup', 'truck']

export const formatVehicleName = (vehicle: { make: string; model: string; year: number }): string =>
  `${vehicle.make} ${vehicle.model} ${vehicle.year}`

export const formatMileage = (mileageKm: number): string => `${formatInteger(mileageKm)}\u00a0km`

export const formatVehicleType = (type: VehicleType): string =>
  translate(`TYPE_${toKeySuffix(type)}`)

export const formatFuel = (fuel: Fuel): string => translate(`FUEL_${toKeySuffix(fuel)}`)

export const formatTransmission = (transmission: Transmission): string =>
  translate(`TRANSMISSION_${toKeySuffix(transmission)}`)

export const formatEstimateTerms = (terms: FinancingTerms): string =>
  translate('ESTIMATE_TERMS', {
    deposit: formatPercent(terms.min_deposit_pct),
    months: terms.max_term_months,
    rate: formatPercent(terms.annual_rate_pct),
  })
