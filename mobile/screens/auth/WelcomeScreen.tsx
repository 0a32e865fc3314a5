import { Image } from 'expo-image'
import { StyleSheet } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import logo from '@/assets/logo.png'
import AppText from '@/components/base/AppText'
import Row from '@/components/base/Row'
import Stack from '@/components/base/Stack'
import ChipGroup from '@/components/fields/ChipGroup'
import Form from '@/components/fields/Form'
import TextField from '@/components/fields/TextField'
import ScreenContainer from '@/components/layout/ScreenContainer'
import { colors, sizes, spacing } from '@/config/theme'
import { useLanguage } from '@/context/appState'
import { contactSchema } from '@/forms/accountSchemas'
import { useApiForm } from '@/forms/useApiForm'
import { useSendSignInCode } from '@/hooks/auth'
import { LANGUAGE_OPTIONS, activateLanguage, translate } from '@/lang/translate'
import type { ScreenProps } from '@/types/navigation'

const WelcomeScreen = ({ navigation }: ScreenProps<'SignIn'>) => {
  const { top } = useSafeAreaInsets()
  const language = useLanguage()
  const sendCode = useSendSignInCode()
  const form = useApiForm({
    schema: contactSchema,
    defaultValues: { contact: '' },
    onSubmit: async (values) => navigation.navigate('VerifyCode', await sendCode(values)),
  })

  return (
    <>
      <Row gap="md" style={[styles.brand, { paddingTop: top + spacing.lg }]}>
        <Image source={logo} style={styles.logo} />
        <AppText variant="wordmark" color="onPrimary" role="heading">
          {translate('APP_NAME')}
        </AppText>
      </Row>
      <ScreenContainer>
        <Stack gap="lg" style={styles.content}>
          <Stack gap="xs">
            <AppText variant="title">{translate('WELCOME_TITLE')}</AppText>
            <AppText color="secondaryText">{translate('WELCOME_TEXT')}</AppText>
          </Stack>
          <Form canDiscardSilently form={form} submitLabel={translate('SEND_CODE')}>
            <TextField
              form={form}
              name="contact"
              label={translate('PHONE_OR_EMAIL')}
              hint={translate('SIGN_IN_HINT')}
              inputMode="email"
              autoCapitalize="none"
              autoCorrect={false}
              autoComplete="username"
              onSubmitEditing={() => void form.submit()}
            />
          </Form>
          <ChipGroup options={LANGUAGE_OPTIONS} value={language} onChange={activateLanguage} />
        </Stack>
      </ScreenContainer>
    </>
  )
}

const styles = StyleSheet.create({
  brand: { justifyContent: 'center', paddingBottom: spacing.lg, backgroundColor: colors.primary },
  logo: { width: sizes.logo, height: sizes.logo },
  content: { padding: spacing.sm },
})

export default WelcomeScreen
