import { useQuery } from '@tanstack/react-query';
import { Outlet } from 'react-router';
import { staffAccessQuery } from '../api/staff';
import PendingPage from '../components/PendingPage';
import SignInPage from '../pages/signIn/SignInPage';
import { useSessionStore } from '../session/sessionStore';
import Header from './Header';
import styles from './Shell.module.css';
import { StaffAccessContext } from './useStaffAccess';

function SignedInLayout({ email }: { email: string }) {
  const accessQuery = useQuery(staffAccessQuery);
  if (!accessQuery.data) {
    return (
      <main>
        <PendingPage title="Preboard" query={accessQuery} />
      </main>
    );
  }
  return (
    <StaffAccessContext value={accessQuery.data}>
      <div className={styles.shell}>
        <Header email={email} />
        <main className={styles.main}>
          <Outlet />
        </main>
      </div>
    </StaffAccessContext>
  );
}

/** Sign-in renders at the requested address, so a link still opens its page afterward. */
export default function ConsoleLayout() {
  const email = useSessionStore(state => state.session?.email);
  return email ? <SignedInLayout email={email} /> : <SignInPage />;
}
