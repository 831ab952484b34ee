import type { ReactElement } from 'react';

import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import type { RootScreenProps } from '@/types/navigation';
import { Button } from '@components/Button';
import { FormTextField } from '@components/FormTextField';
import { Screen } from '@components/Screen';
import { StepHeading } from '@components/StepHeading';
import { emailFormSchema } from '@domain/signIn';
import { useAppSelector } from '@hooks/useAppSelector';
import { useRuntime } from '@hooks/useRuntime';

import { SignInError } from './SignInError';
import { useSignInRequest } from './useSignInRequest';

export const SignInEmailScreen = ({
  navigation,
}: RootScreenProps<'SignInEmail'>): ReactElement => {
  const { account } = useRuntime();
  const ownerEmail = useAppSelector(state => state.account.owner?.email);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(emailFormSchema),
    defaultValues: { email: ownerEmail ?? '' },
  });

  const codeRequest = useSignInRequest(async (email: string) => {
    await account.requestLoginCode(email);
    if (navigation.isFocused()) {
      navigation.navigate('SignInCode', { email });
    }
  });
  const submitForm = handleSubmit(
    ({ email }) => codeRequest.run(email),
    codeRequest.clearError,
  );

  return (
    <Screen
      onBack={navigation.goBack}
      footer={
        <Button
          label="Send code"
          isBusy={codeRequest.isRunning}
          onPress={submitForm}
        />
      }
    >
      <StepHeading
        variant="screen"
        title="What’s your email?"
        message="We’ll send you a code, so there’s no password to remember. New here? This creates your account."
      />
      <FormTextField
        control={control}
        name="email"
        label="Email address"
        placeholder="name@example.com"
        autoFocus
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        inputMode="email"
        enterKeyHint="send"
        onSubmitEditing={() => submitForm()}
      />
      <SignInError error={codeRequest.error} />
    </Screen>
  );
};
