import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { emailCodeRequestSchema } from '../../../../core/api/auth';
import { SIGN_IN_CODE_LENGTH } from '../../../../core/limits';
import { requestSignInCode, signIn } from '../../api/auth';
import Button from '../../components/Button';
import Row from '../../components/Row';
import Stack from '../../components/Stack';
import TextField from '../../components/TextField';
import { showErrorToast, showToast } from '../../components/toasts';
import styles from './SignIn.module.css';

const codeFormSchema = emailCodeRequestSchema.required();

interface CodeFormProps {
  email: string;
  onBack: () => void;
}

export default function CodeForm({ email, onBack }: CodeFormProps) {
  const { register, handleSubmit, formState } = useForm({
    resolver: zodResolver(codeFormSchema),
    defaultValues: { email, code: '' },
  });
  const signInRequest = useMutation({
    mutationFn: (code: string) => signIn(email, code),
  });
  const codeRequest = useMutation({
    mutationFn: requestSignInCode,
    onSuccess: () => showToast('We sent a new code.'),
    onError: showErrorToast,
  });

  return (
    <form
      noValidate
      className={styles.codeForm}
      onSubmit={handleSubmit(({ code }) => signInRequest.mutate(code))}
    >
      <Stack>
        <p>
          We sent a code to <strong>{email}</strong>.
        </p>
        <TextField
          label={`${SIGN_IN_CODE_LENGTH}-digit code`}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          error={formState.errors.code?.message ?? signInRequest.error?.message}
          {...register('code')}
        />
        <Button
          type="submit"
          variant="primary"
          isLoading={signInRequest.isPending}
        >
          Sign in
        </Button>
        <Row justify="space-between">
          <Button variant="ghost" onClick={onBack}>
            Use another address
          </Button>
          <Button
            variant="ghost"
            isLoading={codeRequest.isPending}
            onClick={() => codeRequest.mutate(email)}
          >
            Send a new code
          </Button>
        </Row>
      </Stack>
    </form>
  );
}
