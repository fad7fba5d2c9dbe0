import { useNavigation } from '@react-navigation/native';
import type { User } from '../../../core/api/account';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Divider from '../../components/Divider';
import ListRow from '../../components/ListRow';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import ScrollContent from '../../components/ScrollContent';
import { useAirports } from '../../queries/catalog';
import AccountGuard from './AccountGuard';
import IdentityCard from './IdentityCard';
import NotificationSetting from './NotificationSetting';
import { useConfirmedSignOut } from './useConfirmedSignOut';

function AccountSettings({ user }: { user: User }) {
  const navigation = useNavigation();
  const signOut = useConfirmedSignOut();
  const defaultAirport = useAirports().data?.find(
    ({ id }) => id === user.defaultAirportId,
  );

  return (
    <ScrollContent>
      <IdentityCard user={user} />
      <Card>
        <ListRow
          icon="heart-outline"
          title="Favorites"
          subtitle="Restaurants you saved"
          onPress={() => navigation.navigate('Favorites')}
        />
        <Divider />
        <ListRow
          icon="card-outline"
          title="Payment methods"
          subtitle="Saved cards and PayPal"
          onPress={() => navigation.navigate('PaymentMethods')}
        />
        <Divider />
        <ListRow
          icon="finger-print"
          title="Passkeys"
          subtitle="Sign in without a code"
          onPress={() => navigation.navigate('Passkeys')}
        />
      </Card>
      <Card>
        <ListRow
          icon="airplane-outline"
          title="Default airport"
          subtitle={
            defaultAirport
              ? `${defaultAirport.code} · ${defaultAirport.city}`
              : 'Not set'
          }
          onPress={() =>
            navigation.navigate('AirportPicker', { setsDefault: true })
          }
        />
        <Divider />
        <NotificationSetting user={user} />
      </Card>
      <Card>
        <ListRow
          icon="log-out-outline"
          tone="neutral"
          title="Sign out"
          onPress={signOut}
        />
        <Divider />
        <ListRow
          icon="trash-outline"
          tone="error"
          title="Delete account"
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </Card>
    </ScrollContent>
  );
}

export default function AccountScreen() {
  const signOut = useConfirmedSignOut();
  return (
    <Screen header={<ScreenHeader title="Account" showBack={false} />}>
      <AccountGuard
        errorFooter={
          <Button label="Sign out" variant="text" onPress={signOut} />
        }
      >
        {user => <AccountSettings user={user} />}
      </AccountGuard>
    </Screen>
  );
}
