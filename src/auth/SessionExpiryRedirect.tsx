import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useSession } from '../context/SessionContext';

/** Opens Sign-in over the current screen after a 401, so that signing in returns there. */
export default function SessionExpiryRedirect() {
  const navigation = useNavigation();
  const { status } = useSession();

  useEffect(() => {
    if (status === 'expired') {
      navigation.navigate('SignIn');
    }
  }, [navigation, status]);

  return null;
}
