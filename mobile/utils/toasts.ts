import Toast from 'react-native-toast-message'

import { getErrorMessage } from '@/utils/errors'

export const showToast = (text: string): void => Toast.show({ type: 'info', text1: text })

export const showErrorToast = (error: unknown): void => showToast(getErrorMessage(error))
