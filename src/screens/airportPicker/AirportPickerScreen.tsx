import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import type { Airport } from '../../../core/api/airports';
import { showFlash } from '../../components/FlashMessageHost';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import { showErrorFlash } from '../../components/showErrorFlash';
import { useSession } from '../../context/SessionContext';
import { returnToHome } from '../../navigation/navigationRef';
import { useUpdateAccount } from '../../queries/account';
import { useAirports } from '../../queries/catalog';
import { selectAirport, useAirportStore } from '../../store/airportStore';
import { spacing } from '../../theme';
import type { RootScreenProps } from '../../types/navigation';
import AirportList from './AirportList';

function openAirport(airport: Airport): void {
  selectAirport(airport);
  returnToHome();
}

export default function AirportPickerScreen({
  navigation,
  route,
}: RootScreenProps<'AirportPicker'>) {
  const { airportCode, setsDefault } = route.params ?? {};
  const { user } = useSession();
  const currentAirportId = useAirportStore(state => state.airport?.id);
  const updateAccount = useUpdateAccount();
  const { data: airports, isFetching } = useAirports();
  const linkedAirport = airports?.find(
    ({ code }) => code === airportCode?.toUpperCase(),
  );
  const isLinkUnknown = Boolean(
    airportCode && airports && !isFetching && !linkedAirport,
  );

  useEffect(() => {
    if (linkedAirport) {
      openAirport(linkedAirport);
    }
  }, [linkedAirport]);

  function saveDefaultAirport(airport: Airport) {
    updateAccount.mutate(
      { defaultAirportId: airport.id },
      {
        onError: showErrorFlash,
        onSuccess() {
          selectAirport(airport);
          showFlash(`${airport.code} is now your default airport`);
          navigation.goBack();
        },
      },
    );
  }

  const defaultAirportId = updateAccount.isPending
    ? updateAccount.variables.defaultAirportId
    : user?.defaultAirportId;

  return (
    <Screen
      header={
        <ScreenHeader
          title={setsDefault ? 'Default airport' : 'Change airport'}
        />
      }
    >
      {isLinkUnknown && (
        <Notice
          message="Preboard isn't at the airport in that link. Choose another below."
          style={styles.notice}
        />
      )}
      <AirportList
        selectedAirportId={setsDefault ? defaultAirportId : currentAirportId}
        onSelect={setsDefault ? saveDefaultAirport : openAirport}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { margin: spacing.gutter, marginBottom: 0 },
});
