import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { emailCodeRequestSchema, type Session } from '../../core/api/auth';
import { SIGN_IN_CODE_LENGTH } from '../../core/limits';
import { getErrorMessage, isOfflineError } from '../api/ApiError';
import AppText from '../components/AppText';
import Button from '../components/Button';
import { showFlash } from '../components/FlashMessageHost';
import Notice from '../components/Notice';
import { showErrorFlash } from '../components/showErrorFlash';
import { useNow } from '../connection/serverClock';
import { useServices } from '../context/ServicesContext';
import { spacing } from '../theme';
import CodeInput from './CodeInput';
import SignInLayout from './SignInLayout';

const RESEND_DELAY_MS = 30_000;
const codeFormSchema = emailCodeRequestSchema.pick({ code: true }).required();

interface CodeStepProps {
  email: string;
  onSignedIn(session: Session): Promise<void>;
}

export default function CodeStep({ email, onSignedIn }: CodeStepProps) {
  const { api, haptics } = useServices();
  const now = useNow(1_000);
  const [sentAt, setSentAt] = useState(now);
  const resendSeconds = Math.round((sentAt + RESEND_DELAY_MS - now) / 1_000);

  const form = useForm({
    resolver: zodResolver(codeFormSchema),
    defaultValues: { code: '' },
    reValidateMode: 'onSubmit',
  });
  const { field, fieldState } = useController({
    control: form.control,
    name: 'code',
  });
  const { isSubmitting } = form.formState;

  const verifyCode = form.handleSubmit(async ({ code }) => {
    try {
      await onSignedIn(await api.auth.verifyEmailCode(email, code));
    } catch (error) {
      haptics.playEffect('error');
      // After a network failure the code may still be right, so it stays.
      if (!isOfflineError(error)) {
        form.setValue('code', '');
      }
      form.setError('code', { message: getErrorMessage(error) });
    }
  });

  const resend = useMutation({
    mutationFn: () => api.auth.requestEmailCode(email),
    onSuccess() {
      form.reset();
      setSentAt(now);
      showFlash('We sent you a new code');
    },
    onError: showErrorFlash,
  });

  function changeCode(code: string) {
    if (isSubmitting) {
      return;
    }
    form.clearErrors();
    form.setValue('code', code);
    if (code.length === SIGN_IN_CODE_LENGTH) {
      void verifyCode();
    }
  }

  return (
    <SignInLayout>
      <View style={styles.introduction}>
        <AppText role="heading" aria-level={2} variant="display">
          Check your inbox
        </AppText>
        <AppText color="secondary">
          Enter the code we sent to{' '}
          <AppText variant="label" color="brandText">
            {email}
          </AppText>
        </AppText>
      </View>
      <CodeInput
        value={field.value}
        hasError={fieldState.invalid}
        onChange={changeCode}
      />
      {fieldState.error?.message !== undefined && (
        <Notice tone="error" message={fieldState.error.message} />
      )}
      <Button
        label="Verify code"
        loading={isSubmitting}
        onPress={() => verifyCode()}
      />
      <Button
        label={
          resendSeconds > 0
            ? `Send again in ${resendSeconds} s`
            : 'Send a new code'
        }
        variant="text"
        size="small"
        disabled={resendSeconds > 0}
        loading={resend.isPending}
        onPress={() => resend.mutate()}
      />
    </SignInLayout>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.sm, paddingVertical: spacing.sm },
});
