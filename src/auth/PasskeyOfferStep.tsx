import Button from '../components/Button';
import EmptyState from '../components/EmptyState';
import Screen from '../components/Screen';
import ScreenFooter from '../components/ScreenFooter';
import ScreenHeader from '../components/ScreenHeader';
import AddPasskeyButton from './AddPasskeyButton';
import { declinePasskeyOffer, PASSKEY_OFFER_TEXT } from './passkeyOffer';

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
      <EmptyState icon="finger-print" {...PASSKEY_OFFER_TEXT} />
    </Screen>
  );
}
