import Button from '../components/Button';
import { showFlash } from '../components/FlashMessageHost';
import Notice from '../components/Notice';
import { useAddPasskey } from '../queries/passkeys';
import { describePasskeyError } from './passkeyErrors';

interface AddPasskeyButtonProps {
  variant?: 'primary' | 'secondary';
  onAdded?(): void;
}

export default function AddPasskeyButton({
  variant,
  onAdded,
}: AddPasskeyButtonProps) {
  const addPasskey = useAddPasskey();

  function handleResult(wasAdded: boolean) {
    if (wasAdded) {
      showFlash('Passkey saved');
      onAdded?.();
    }
  }

  return (
    <>
      {addPasskey.error && (
        <Notice tone="error" message={describePasskeyError(addPasskey.error)} />
      )}
      <Button
        label="Create a passkey"
        icon="finger-print"
        variant={variant}
        loading={addPasskey.isPending}
        onPress={() =>
          addPasskey.mutate(undefined, { onSuccess: handleResult })
        }
      />
    </>
  );
}
