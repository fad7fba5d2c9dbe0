import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View, type ViewProps } from 'react-native';
import type { Airport } from '../../../core/api/airports';
import { formatTime } from '../../../core/time';
import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
import { useNow } from '../../connection/serverClock';
import { useIsWindowShort } from '../../hooks/useIsWindowShort';
import { MIN_TARGET_SIZE, spacing } from '../../theme';
import SearchBar from './SearchBar';

interface HomeBannerProps extends Pick<ViewProps, 'onLayout'> {
  airport: Airport;
}

export default function HomeBanner({ airport, onLayout }: HomeBannerProps) {
  const navigation = useNavigation();
  const now = useNow();
  const isWindowShort = useIsWindowShort();
  return (
    <Banner onLayout={onLayout}>
      <View style={styles.location}>
        <View style={styles.captionRow}>
          <AppText role="heading" variant="label" color="onFill">
            Your airport
          </AppText>
          <AppText variant="label" color="onFill">
            {`Now ${formatTime(now, airport.timezone)}`}
          </AppText>
        </View>
        <Touchable
          aria-label={`${airport.code}, ${airport.name}. Change airport`}
          onPress={() => navigation.navigate('AirportPicker')}
          style={styles.airportButton}
        >
          <View style={styles.cityRow}>
            <AppText variant="display" color="onFill" style={styles.city}>
              {`${airport.code} · ${airport.city}`}
            </AppText>
            <Icon name="chevron-down" color="onFill" />
          </View>
          {!isWindowShort && <AppText color="onFill">{airport.name}</AppText>}
        </Touchable>
      </View>
      <SearchBar />
    </Banner>
  );
}

const styles = StyleSheet.create({
  location: { gap: spacing.xs },
  captionRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  airportButton: { justifyContent: 'center', minHeight: MIN_TARGET_SIZE },
  cityRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  city: { flexShrink: 1 },
});
