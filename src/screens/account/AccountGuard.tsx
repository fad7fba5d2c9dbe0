import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import type { User } from '../../../core/api/account';
import QueryFallback from '../../components/QueryFallback';
import SignInGuard from '../../components/SignInGuard';
import { useServices } from '../../context/ServicesContext';
import { useSession } from '../../context/SessionContext';
import { createAccountQuery } from '../../queries/account';

interface AccountGuardProps {
  errorFooter?: ReactNode;
  children(user: User): ReactNode;
}

/** Renders its children once the signed-in user's account has loaded. */
export default function AccountGuard({
  errorFooter,
  children,
}: AccountGuardProps) {
  const { api } = useServices();
  const query = useQuery({
    ...createAccountQuery(api),
    enabled: useSession().isSignedIn,
  });
  return (
    <SignInGuard
      next="Home"
      icon="person-outline"
      title="Your Preboard account"
      message="Sign in to save payment methods, keep favorites and hear when your food is ready."
    >
      {query.data ? (
        children(query.data)
      ) : (
        <QueryFallback query={query} errorFooter={errorFooter} />
      )}
    </SignInGuard>
  );
}
