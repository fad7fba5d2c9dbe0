import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useSession } from '../context/SessionContext';
import EmptyState from './EmptyState';
import type { IconName } from './Icon';
import ScrollContent from './ScrollContent';

interface SignInGuardProps {
  icon: IconName;
  title: string;
  message: string;
  /** Omit it to return to this screen after signing in. */
  next?: 'Home';
  children: ReactNode;
}

/** Renders its children for a signed-in user, and a prompt to sign in for a guest. */
export default function SignInGuard({
  children,
  next,
  ...prompt
}: SignInGuardProps) {
  const navigation = useNavigation();
  const { isSignedIn } = useSession();
  if (isSignedIn) {
    return children;
  }
  return (
    <ScrollContent>
      <EmptyState
        {...prompt}
        action={{
          label: 'Sign in',
          onPress: () => navigation.navigate('SignIn', { next }),
        }}
      />
    </ScrollContent>
  );
}
