import { useQuery, useQueryClient } from '@tanstack/react-query';
import {
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import type { Session } from '../../core/api/auth';
import { hasErrorCode } from '../api/ApiError';
import {
  revokeSession,
  startRevocationRetries,
} from '../auth/sessionRevocation';
import { createAccountQuery } from '../queries/account';
import type { PersistedCache } from '../queries/persistedCache';
import { queryKeys } from '../queries/queryKeys';
import { useServices } from './ServicesContext';
import { SessionContext, type SessionStatus } from './SessionContext';

interface Props {
  cache: PersistedCache;
  children: ReactNode;
}

export default function SessionProvider({ cache, children }: Props) {
  const services = useServices();
  const { api, crashReporter, receiptFiles, secureStorage } = services;
  const queryClient = useQueryClient();
  const [status, setStatus] = useState<SessionStatus>(
    api.getToken() ? 'signedIn' : 'guest',
  );
  const isDeletingAccount = useRef(false);
  const isSignedIn = status === 'signedIn';

  const { data: user } = useQuery({
    ...createAccountQuery(api),
    enabled: isSignedIn,
  });

  /** A storage failure is reported, and does not stop the session change. */
  const settleStorageTasks = useCallback(
    async (tasks: Promise<void>[]) => {
      await Promise.all(
        tasks.map(task =>
          task.catch(error => crashReporter.reportError(error)),
        ),
      );
    },
    [crashReporter],
  );

  const startSession = useCallback(
    async (session: Session) => {
      await settleStorageTasks([
        cache.clearUserQueries(),
        receiptFiles.deleteAllFiles(),
        secureStorage.writeToken(session.token),
      ]);
      api.setToken(session.token);
      queryClient.setQueryData(queryKeys.account, session.user);
      setStatus('signedIn');
    },
    [api, cache, queryClient, receiptFiles, secureStorage, settleStorageTasks],
  );

  const endSession = useCallback(
    (nextStatus: 'guest' | 'expired') => {
      api.setToken(null);
      setStatus(nextStatus);
      return settleStorageTasks([
        secureStorage.deleteToken(),
        cache.clearUserQueries(),
        receiptFiles.deleteAllFiles(),
      ]);
    },
    [api, cache, receiptFiles, secureStorage, settleStorageTasks],
  );

  const signOut = useCallback(async () => {
    const token = api.getToken();
    if (token) {
      // Not awaited, so that a slow connection does not delay the sign-out.
      revokeSession(services, token).catch(error =>
        crashReporter.reportError(error),
      );
    }
    await endSession('guest');
  }, [api, crashReporter, endSession, services]);

  useEffect(() => startRevocationRetries(services), [services]);

  const deleteAccount = useCallback(async () => {
    // Deletion closes the live channel as unauthorized, possibly before its response arrives.
    isDeletingAccount.current = true;
    try {
      await api.account.deleteAccount();
      await endSession('guest');
    } catch (error) {
      if (hasErrorCode(error, 'unauthorized')) {
        await endSession('expired');
      }
      throw error;
    } finally {
      isDeletingAccount.current = false;
    }
  }, [api, endSession]);

  useEffect(
    () =>
      api.subscribe(event => {
        if (event.type === 'unauthorized' && !isDeletingAccount.current) {
          void endSession('expired');
        }
      }),
    [api, endSession],
  );

  const value = useMemo(
    () => ({
      status,
      isSignedIn,
      user: isSignedIn && user ? user : null,
      startSession,
      signOut,
      deleteAccount,
    }),
    [status, isSignedIn, user, startSession, signOut, deleteAccount],
  );

  return <SessionContext value={value}>{children}</SessionContext>;
}
