import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import type { User } from '../../../core/api/account';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
import { colors, radii } from '../../theme';

export default function IdentityCard({ user }: { user: User }) {
  const navigation = useNavigation();
  const [initial = ''] = user.name || user.email;
  return (
    <Touchable
      accessibilityHint="Edits your name and phone"
      onPress={() => navigation.navigate('Profile')}
    >
      <Card style={styles.card}>
        <View aria-hidden style={styles.avatar}>
          <AppText variant="display" color="onFill" allowFontScaling={false}>
            {initial.toUpperCase()}
          </AppText>
        </View>
        <View style={styles.text}>
          <AppText variant="title">{user.name || 'Add your name'}</AppText>
          <AppText color="secondary">{user.email}</AppText>
          <AppText color={user.phone ? 'secondary' : 'brandText'}>
            {user.phone || 'Add a phone for pickup'}
          </AppText>
        </View>
        <Icon name="chevron-forward" size={18} color="secondary" />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.pill,
  },
  avatar: {
    width: 60,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 4,
    borderColor: colors.brandBorder,
    borderRadius: radii.round,
    backgroundColor: colors.brandFill,
  },
  text: { flex: 1 },
});
