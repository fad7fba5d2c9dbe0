import moment from 'moment-timezone';
import type { Passkey } from '../../../core/api/auth';
import AddPasskeyButton from '../../auth/AddPasskeyButton';
import Card from '../../components/Card';
import { requestConfirmation } from '../../components/ConfirmDialog';
import EmptyState from '../../components/EmptyState';
import IconButton from '../../components/IconButton';
import ListRow from '../../components/ListRow';
import Notice from '../../components/Notice';
import QueryFallback from '../../components/QueryFallback';
import Screen from '../../components/Screen';
import ScreenFooter from '../../components/ScreenFooter';
import ScreenHeader from '../../components/ScreenHeader';
import ScrollContent from '../../components/ScrollContent';
import { showErrorFlash } from '../../components/showErrorFlash';
import { useServices } from '../../context/ServicesContext';
import { usePasskeys, useRemovePasskey } from '../../queries/passkeys';
import AccountGuard from './AccountGuard';

const DATE_FORMAT = 'MMM D, YYYY';

function describePasskeyUse({ createdAt, lastUsedAt }: Passkey): string {
  const lastUse = lastUsedAt
    ? `Last used ${moment(lastUsedAt).format(DATE_FORMAT)}`
    : 'Not used yet';
  return `Added ${moment(createdAt).format(DATE_FORMAT)}\n${lastUse}`;
}

function PasskeyCard({ passkey }: { passkey: Passkey }) {
  const removePasskey = useRemovePasskey();

  async function confirmAndRemove() {
    const isConfirmed = await requestConfirmation({
      title: 'Remove this passkey?',
      message:
        'It will stop working. You can still sign in with an e-mail code.',
      confirmLabel: 'Remove',
      destructive: true,
    });
    if (isConfirmed) {
      removePasskey.mutate(passkey.id, { onError: showErrorFlash });
    }
  }

  return (
    <Card>
      <ListRow
        icon="key-outline"
        title={passkey.name}
        subtitle={describePasskeyUse(passkey)}
        trailing={
          <IconButton
            icon="trash-outline"
            color="errorText"
            label={`Remove passkey ${passkey.name}`}
            disabled={removePasskey.isPending}
            onPress={() => {
              void confirmAndRemove();
            }}
          />
        }
      />
    </Card>
  );
}

function PasskeyList() {
  const isSupported = useServices().passkeys.isSupported();
  const query = usePasskeys();
  if (!query.data) {
    return <QueryFallback query={query} />;
  }
  return (
    <>
      <ScrollContent>
        {query.data.length === 0 && (
          <EmptyState
            icon="finger-print"
            title="No passkeys yet"
            message="A passkey signs you in with your face, fingerprint or screen lock."
          />
        )}
        {query.data.map(passkey => (
          <PasskeyCard key={passkey.id} passkey={passkey} />
        ))}
      </ScrollContent>
      <ScreenFooter>
        {isSupported ? (
          <AddPasskeyButton />
        ) : (
          <Notice message="This device can't create passkeys." />
        )}
      </ScreenFooter>
    </>
  );
}

export default function PasskeysScreen() {
  return (
    <Screen header={<ScreenHeader title="Passkeys" />}>
      <AccountGuard>{() => <PasskeyList />}</AccountGuard>
    </Screen>
  );
}
