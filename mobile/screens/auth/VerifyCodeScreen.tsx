import CodeForm from '@/components/account/CodeForm'
import IconButton from '@/components/buttons/IconButton'
import AppBar from '@/components/layout/AppBar'
import ScreenContainer from '@/components/layout/ScreenContainer'
import { useSendSignInCode, useSignIn } from '@/hooks/auth'
import { translate } from '@/lang/translate'
import type { ScreenProps } from '@/types/navigation'

const VerifyCodeScreen = ({ navigation, route }: ScreenProps<'VerifyCode'>) => {
  const { contact } = route.params
  const sendCode = useSendSignInCode()
  const signIn = useSignIn()
  const goBack = () => navigation.goBack()

  return (
    <>
      <AppBar
        title={translate('ENTER_CODE')}
        leading={
          <IconButton
            icon="arrow-back"
            color="onPrimary"
            label={translate('GO_BACK')}
            onPress={goBack}
          />
        }
      />
      <ScreenContainer>
        <CodeForm
          contact={contact}
          onVerify={(code) => signIn({ contact, code })}
          onResend={() => sendCode({ contact })}
          onEditContact={goBack}
        />
      </ScreenContainer>
    </>
  )
}

export default VerifyCodeScreen
