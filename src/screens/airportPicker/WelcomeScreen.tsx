import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import Chip from '../../components/Chip';
import Logo from '../../components/Logo';
import Screen from '../../components/Screen';
import StatusBarBackground from '../../components/StatusBarBackground';
import { useSession } from '../../context/SessionContext';
import { selectAirport } from '../../store/airportStore';
import { spacing } from '../../theme';
import AirportList from './AirportList';

function WelcomeBanner() {
  const navigation = useNavigation();
  const { isSignedIn } = useSession();
  return (
    <Banner>
      <View style={styles.brandRow}>
        <Logo size={40} />
        <AppText aria-hidden variant="title" color="onFill" style={styles.name}>
          Preboard
        </AppText>
        {!isSignedIn && (
          <Chip
            role="button"
            label="Sign in"
            onPress={() => navigation.navigate('SignIn')}
          />
        )}
      </View>
      <View style={styles.introduction}>
        <AppText variant="display" color="onFill">
          Skip the line, make your flight
        </AppText>
        <AppText variant="bodyLarge" color="onFill">
          Order ahead from airport restaurants and pick up on the way to your
          gate.
        </AppText>
      </View>
    </Banner>
  );
}

/** The airport picker as the Eat tab shows it, until an airport is selected. */
export default function WelcomeScreen() {
  return (
    <Screen header={<StatusBarBackground color="brandFill" />}>
      <AirportList banner={<WelcomeBanner />} onSelect={selectAirport} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  brandRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  name: { flexGrow: 1 },
  introduction: { gap: spacing.xs, marginTop: spacing.sm },
});
