import Button from '../components/Button';
import Card from '../components/Card';
import ListRow from '../components/ListRow';
import AddPasskeyButton from './AddPasskeyButton';
import {
  declinePasskeyOffer,
  PASSKEY_OFFER_TEXT,
  useShouldOfferPasskey,
} from './passkeyOffer';

/** The offer for a user who signed in on the way to Checkout, and now has time to wait. */
export default function PasskeyOfferCard() {
  const shouldOffer = useShouldOfferPasskey();
  if (!shouldOffer) {
    return null;
  }
  return (
    <Card>
      <ListRow
        title={PASSKEY_OFFER_TEXT.title}
        subtitle={PASSKEY_OFFER_TEXT.message}
      />
      <AddPasskeyButton variant="secondary" />
      <Button
        label="Not now"
        variant="text"
        size="small"
        onPress={declinePasskeyOffer}
      />
    </Card>
  );
}
