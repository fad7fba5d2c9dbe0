import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { emailCodeRequestSchema } from '../../../../core/api/auth';
import { requestSignInCode } from '../../api/auth';
import Button from '../../components/Button';
import Stack from '../../components/Stack';
import TextField from '../../components/TextField';

interface EmailFormProps {
  defaultEmail: string;
  onCodeSent: (email: string) => void;
}

export default function EmailForm({
  defaultEmail,
  onCodeSent,
}: EmailFormProps) {
  const { register, handleSubmit, formState } = useForm({
    resolver: zodResolver(emailCodeRequestSchema),
    defaultValues: { email: defaultEmail },
  });
  const codeRequest = useMutation({
    mutationFn: requestSignInCode,
    onSuccess: (_response, email) => onCodeSent(email),
  });

  return (
    <form
      noValidate
      onSubmit={handleSubmit(({ email }) => codeRequest.mutate(email))}
    >
      <Stack>
        <p>Use the address that was invited. We will send it a code.</p>
        <TextField
          label="Work e-mail"
          type="email"
          autoComplete="email"
          autoFocus
          error={formState.errors.email?.message ?? codeRequest.error?.message}
          {...register('email')}
        />
        <Button
          type="submit"
          variant="primary"
          isLoading={codeRequest.isPending}
        >
          Send code
        </Button>
      </Stack>
    </form>
  );
}
