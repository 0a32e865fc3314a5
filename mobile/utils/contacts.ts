import { translate } from '@/lang/translate'

/** Spaces a +256 number for reading. Returns an e-mail address unchanged. */
export const formatContact = (contact: string): string =>
  contact.replace(/^\+256(\d{3})(\d{6})$/, '+256\u00a0$1\u00a0$2')

export const formatPrimaryContact = (person: {
  phone: string | null
  email: string | null
}): string => formatContact(person.phone ?? person.email ?? '')

/** An erased account, and one that has not started KYC, has no name. */
export const formatName = (fullName: string): string => fullName || translate('NO_NAME')

export const buildCallUrl = (phone: string): string => `tel:${phone}`

export const buildWhatsAppUrl = (phone: string, text = ''): string =>
  `https://wa.me/${phone.replace(/\D/g, '')}?text=${encodeURIComponent(text)}`

export const buildEmailUrl = (address: string, subject: string): string =>
  `mailto:${address}?subject=${encodeURIComponent(subject)}`
