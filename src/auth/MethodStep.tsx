import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { emailCodeRequestSchema, type Session } from '../../core/api/auth';
import { getErrorMessage } from '../api/ApiError';
import AppText from '../components/AppText';
import Button from '../components/Button';
import FormTextField from '../components/FormTextField';
import Logo from '../components/Logo';
import Notice from '../components/Notice';
import { useServices } from '../context/ServicesContext';
import { useSession } from '../context/SessionContext';
import { colors, spacing } from '../theme';
import { describePasskeyError } from './passkeyErrors';
import SignInLayout from './SignInLayout';

const emailFormSchema = emailCodeRequestSchema.pick({ email: true });

interface MethodStepProps {
  defaultEmail: string;
  onCodeSent(email: string): void;
  onSignedIn(session: Session): Promise<void>;
}

export default function MethodStep({
  defaultEmail,
  onCodeSent,
  onSignedIn,
}: MethodStepProps) {
  const { api, passkeys } = useServices();
  const { status } = useSession();
  const supportsPasskeys = passkeys.isSupported();
  const form = useForm({
    resolver: zodResolver(emailFormSchema),
    defaultValues: { email: defaultEmail },
  });

  const passkeySignIn = useMutation({
    async mutationFn() {
      const options = await api.auth.getPasskeyRequestOptions();
      const assertion = await passkeys.getAssertion(options);
      if (!assertion) {
        return 'dismissed';
      }
      await onSignedIn(await api.auth.verifyPasskey(assertion));
      return 'signedIn';
    },
  });

  const requestCode = form.handleSubmit(async ({ email }) => {
    try {
      await api.auth.requestEmailCode(email);
      onCodeSent(email);
    } catch (error) {
      form.setError('email', { message: getErrorMessage(error) });
    }
  });
  const { isSubmitting } = form.formState;

  return (
    <SignInLayout>
      <View style={styles.introduction}>
        <Logo size={56} />
        <AppText
          role="heading"
          aria-level={2}
          variant="display"
          align="center"
          style={styles.title}
        >
          Skip the line
        </AppText>
        {status !== 'expired' && (
          <AppText color="secondary" align="center">
            Sign in to pay ahead, follow your order and keep your receipts.
          </AppText>
        )}
      </View>

      {status === 'expired' && (
        <Notice
          tone="warning"
          message="Your session has ended. Sign in again to continue."
        />
      )}

      {supportsPasskeys && (
        <>
          <Button
            label="Sign in with a passkey"
            icon="finger-print"
            loading={passkeySignIn.isPending}
            onPress={() => passkeySignIn.mutate()}
          />
          {passkeySignIn.error && (
            <Notice
              tone="error"
              message={describePasskeyError(passkeySignIn.error)}
            />
          )}
          {passkeySignIn.data === 'dismissed' && (
            <Notice message="No passkey on this device? Use your e-mail below." />
          )}
          <View style={styles.separator}>
            <View style={styles.rule} />
            <AppText variant="caption">or</AppText>
            <View style={styles.rule} />
          </View>
        </>
      )}

      <FormTextField
        control={form.control}
        name="email"
        label="E-mail address"
        hint="New here? This also creates your account."
        placeholder="you@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={isSubmitting ? undefined : () => requestCode()}
      />
      <Button
        label="Send me a code"
        variant={supportsPasskeys ? 'secondary' : 'primary'}
        loading={isSubmitting}
        onPress={() => requestCode()}
      />
    </SignInLayout>
  );
}

const styles = StyleSheet.create({
  introduction: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
  },
  title: { marginTop: spacing.sm },
  separator: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  rule: { flex: 1, height: 1, backgroundColor: colors.border },
});
