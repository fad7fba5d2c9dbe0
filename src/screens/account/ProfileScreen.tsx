import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import {
  updateAccountRequestSchema,
  type User,
} from '../../../core/api/account';
import { getErrorMessage } from '../../api/ApiError';
import Button from '../../components/Button';
import Card from '../../components/Card';
import { showFlash } from '../../components/FlashMessageHost';
import FormTextField from '../../components/FormTextField';
import ListRow from '../../components/ListRow';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import ScreenFooter from '../../components/ScreenFooter';
import ScreenHeader from '../../components/ScreenHeader';
import ScrollContent from '../../components/ScrollContent';
import { useDiscardPrompt } from '../../hooks/useDiscardPrompt';
import { useRevealFocusedInput } from '../../hooks/useRevealFocusedInput';
import { useUpdateAccount } from '../../queries/account';
import { spacing } from '../../theme';
import AccountGuard from './AccountGuard';

const profileFormSchema = updateAccountRequestSchema.pick({
  name: true,
  phone: true,
});

function ProfileForm({ user }: { user: User }) {
  const navigation = useNavigation();
  const updateAccount = useUpdateAccount();
  const keyboardScrollProps = useRevealFocusedInput();
  const form = useForm({
    resolver: zodResolver(profileFormSchema),
    defaultValues: { name: user.name, phone: user.phone ?? '' },
  });
  const isSaved = updateAccount.isSuccess;
  const saveProfile = form.handleSubmit(values => updateAccount.mutate(values));

  useDiscardPrompt(form.formState.isDirty && !isSaved);

  // An effect, so that the guard above is released before leaving.
  useEffect(() => {
    if (isSaved) {
      showFlash('Your details are saved');
      navigation.goBack();
    }
  }, [isSaved, navigation]);

  return (
    <>
      <ScrollContent {...keyboardScrollProps}>
        <Card style={styles.fields}>
          <FormTextField
            control={form.control}
            name="name"
            label="Name"
            hint="The restaurant sees it on your order."
            autoComplete="name"
            autoCapitalize="words"
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => form.setFocus('phone')}
          />
          <FormTextField
            control={form.control}
            name="phone"
            label="Phone for pickup"
            hint="Optional. The restaurant calls only about your order."
            inputMode="tel"
            autoComplete="tel"
            enterKeyHint="done"
            onSubmitEditing={() => saveProfile()}
          />
        </Card>
        <Card>
          <ListRow
            icon="mail-outline"
            tone="neutral"
            title="Codes and receipts go to"
            subtitle={user.email}
          />
        </Card>
      </ScrollContent>
      <ScreenFooter>
        {updateAccount.error && (
          <Notice tone="error" message={getErrorMessage(updateAccount.error)} />
        )}
        <Button
          label="Save"
          loading={updateAccount.isPending}
          onPress={() => saveProfile()}
        />
      </ScreenFooter>
    </>
  );
}

export default function ProfileScreen() {
  return (
    <Screen header={<ScreenHeader title="Your details" />}>
      <AccountGuard>{user => <ProfileForm user={user} />}</AccountGuard>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.xl },
});
