import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Theme } from '@/theme/theme';
import type { RootScreenProps } from '@/types/navigation';
import { Button } from '@components/Button';
import { Screen } from '@components/Screen';
import { StepHeading } from '@components/StepHeading';
import { LOGIN_CODE_LENGTH } from '@domain/signIn';
import { useRuntime } from '@hooks/useRuntime';
import { useThemedStyles } from '@hooks/useTheme';
import { useToast } from '@hooks/useToast';

import { LoginCodeInput } from './LoginCodeInput';
import { ResendCodeButton } from './ResendCodeButton';
import { SignInError } from './SignInError';
import { useSignIn } from './useSignIn';
import { useSignInRequest } from './useSignInRequest';

export const SignInCodeScreen = ({
  navigation,
  route,
}: RootScreenProps<'SignInCode'>): ReactElement => {
  const { email } = route.params;
  const { account } = useRuntime();
  const styles = useThemedStyles(createStyles);
  const showToast = useToast();
  const [code, setCode] = useState('');
  const [sentAt, setSentAt] = useState(Date.now);

  const verification = useSignInRequest(useSignIn(email));
  const resend = useSignInRequest(async () => {
    verification.clearError();
    await account.requestLoginCode(email);
    setCode('');
    setSentAt(Date.now());
    showToast('A new code is on its way.');
  });

  const submitCode = (completeCode: string): void => {
    resend.clearError();
    verification.run(completeCode);
  };

  const changeCode = (nextCode: string): void => {
    setCode(nextCode);
    verification.clearError();
    if (nextCode.length === LOGIN_CODE_LENGTH && nextCode !== code) {
      submitCode(nextCode);
    }
  };

  return (
    <Screen onBack={navigation.goBack}>
      <StepHeading
        variant="screen"
        title="Check your email"
        message={`We sent a 6-digit code to ${email}. It works for 10\u00a0minutes.`}
      />
      <LoginCodeInput
        code={code}
        isInvalid={verification.error !== null}
        onChange={changeCode}
      />
      <SignInError error={verification.error ?? resend.error} />
      <View style={styles.actions}>
        <Button
          label="Sign in"
          isBusy={verification.isRunning}
          isDisabled={code.length < LOGIN_CODE_LENGTH}
          onPress={() => submitCode(code)}
        />
        <ResendCodeButton
          sentAt={sentAt}
          isBusy={resend.isRunning}
          onPress={resend.run}
        />
      </View>
    </Screen>
  );
};

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({ actions: { gap: spacing.md, marginTop: spacing.lg } });
