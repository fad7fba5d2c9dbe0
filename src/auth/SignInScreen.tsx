import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import type { Session } from '../../core/api/auth';
import Screen from '../components/Screen';
import { useServices } from '../context/ServicesContext';
import { useSession } from '../context/SessionContext';
import type { RootScreenProps } from '../types/navigation';
import CodeStep from './CodeStep';
import MethodStep from './MethodStep';
import { shouldOfferPasskey } from './passkeyOffer';
import PasskeyOfferStep from './PasskeyOfferStep';

type Step = 'method' | 'code' | 'passkeyOffer' | 'done';

export default function SignInScreen({
  navigation,
  route,
}: RootScreenProps<'SignIn'>) {
  const services = useServices();
  const { isSignedIn, startSession } = useSession();

  const [step, setStep] = useState<Step>(isSignedIn ? 'done' : 'method');
  const [email, setEmail] = useState('');
  const nextRoute = route.params?.next;

  // From the code step, Back returns to the e-mail field instead of leaving.
  usePreventRemove(step === 'code', () => setStep('method'));

  useEffect(() => {
    if (step !== 'done') {
      return;
    }
    if (nextRoute === 'Home') {
      navigation.popTo('Tabs', { screen: 'Eat' });
    } else if (nextRoute === 'Checkout') {
      navigation.replace(nextRoute);
    } else if (navigation.canGoBack()) {
      navigation.goBack();
    } else {
      navigation.replace('Tabs');
    }
  }, [navigation, nextRoute, step]);

  async function applySession(session: Session): Promise<void> {
    await startSession(session);
    services.haptics.playEffect('success');
  }

  async function completePasskeySignIn(session: Session): Promise<void> {
    await applySession(session);
    setStep('done');
  }

  async function completeCodeSignIn(session: Session): Promise<void> {
    await applySession(session);
    Keyboard.dismiss();
    // Nothing delays a payment: tracking makes the offer afterwards.
    const shouldOffer =
      nextRoute !== 'Checkout' && (await shouldOfferPasskey(services));
    setStep(shouldOffer ? 'passkeyOffer' : 'done');
  }

  switch (step) {
    case 'method':
      return (
        <MethodStep
          defaultEmail={email}
          onSignedIn={completePasskeySignIn}
          onCodeSent={recipient => {
            setEmail(recipient);
            setStep('code');
          }}
        />
      );
    case 'code':
      return <CodeStep email={email} onSignedIn={completeCodeSignIn} />;
    case 'passkeyOffer':
      return <PasskeyOfferStep onDone={() => setStep('done')} />;
    case 'done':
      return <Screen background="surface" />;
  }
}
