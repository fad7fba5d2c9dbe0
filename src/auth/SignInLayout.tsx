import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Screen from '../components/Screen';
import ScreenHeader from '../components/ScreenHeader';
import { spacing } from '../theme';

export default function SignInLayout({ children }: { children: ReactNode }) {
  return (
    <Screen
      scroll
      background="surface"
      header={<ScreenHeader title="Sign in" />}
      contentStyle={styles.content}
    >
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingHorizontal: spacing.xxl },
});
