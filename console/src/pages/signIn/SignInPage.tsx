import { useState } from 'react';
import logoUrl from '../../../../assets/brand/logo.svg';
import DocumentTitle from '../../components/DocumentTitle';
import Notice from '../../components/Notice';
import { useSessionStore } from '../../session/sessionStore';
import CodeForm from './CodeForm';
import EmailForm from './EmailForm';
import styles from './SignIn.module.css';

export default function SignInPage() {
  const hasExpired = useSessionStore(state => state.hasExpired);
  const [email, setEmail] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);

  function handleCodeSent(recipient: string) {
    setEmail(recipient);
    setIsCodeSent(true);
  }

  return (
    <main className={styles.page}>
      <DocumentTitle title="Sign in" />
      <div className={styles.banner}>
        <p className={styles.wordmark}>Preboard</p>
        <div>
          <p className={styles.tagline}>Every order ready before boarding.</p>
          <p className={styles.summary}>
            Take prepaid orders, keep up with the rush and see how the day went.
          </p>
        </div>
      </div>
      <div className={styles.panel}>
        <img src={logoUrl} alt="" width={56} height={56} />
        <h1>{isCodeSent ? 'Check your e-mail' : 'Sign in to the console'}</h1>
        {hasExpired && (
          <Notice tone="error" title="You were signed out">
            New orders do not show here until you sign in again.
          </Notice>
        )}
        {isCodeSent ? (
          <CodeForm email={email} onBack={() => setIsCodeSent(false)} />
        ) : (
          <EmailForm defaultEmail={email} onCodeSent={handleCodeSent} />
        )}
      </div>
    </main>
  );
}
