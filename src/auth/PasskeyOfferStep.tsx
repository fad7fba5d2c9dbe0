import Button from '../components/Button';
import EmptyState from '../components/EmptyState';
import Screen from '../components/Screen';
import ScreenFooter from '../components/ScreenFooter';
import ScreenHeader from '../components/ScreenHeader';
import AddPasskeyButton from './AddPasskeyButton';
import { declinePasskeyOffer } from './passkeyOffer';

export default function PasskeyOfferStep({ onDone }: { onDone(): void }) {
  function declineOffer() {
    declinePasskeyOffer();
    onDone();
  }

  return (
    <Screen
      scroll
      background="surface"
      header={<ScreenHeader title="You're signed in" onBack={declineOffer} />}
      footer={
        <ScreenFooter>
          <AddPasskeyButton onAdded={onDone} />
          <Button label="Not now" variant="text" onPress={declineOffer} />
        </ScreenFooter>
      }
    >
      <EmptyState
        icon="finger-print"
        title="Sign in faster next time"
        message="A passkey signs you in with your face, fingerprint or screen lock, with no code to wait for."
      />
    </Screen>
  );
}
