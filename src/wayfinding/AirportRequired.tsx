import { useNavigation } from '@react-navigation/native';
import EmptyState from '../components/EmptyState';
import Screen from '../components/Screen';
import ScreenHeader from '../components/ScreenHeader';

/** Shown when a link opens a screen before any airport is chosen. */
export default function AirportRequired({ title }: { title: string }) {
  const navigation = useNavigation();
  return (
    <Screen scroll header={<ScreenHeader title={title} />}>
      <EmptyState
        icon="airplane-outline"
        title="No airport chosen"
        message="Choose the airport you are leaving from."
        action={{
          label: 'Choose an airport',
          onPress: () => navigation.navigate('AirportPicker'),
        }}
      />
    </Screen>
  );
}
