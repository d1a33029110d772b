// The page that a reset link opens.
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/FormField';
import { accountsApi } from '@/lib/api/accounts';
import { signIn } from '@/lib/session/actions';
import { toast } from '@/lib/toast';
import { AuthScreen } from './AuthScreen';
import { NEW_PASSWORD_INPUT } from './inputs';
import { SubmitButton } from './SubmitButton';
import { useServerForm } from './useServerForm';

export function ResetPassword(): ReactElement {
  const { token = '' } = useLocalSearchParams<{ token?: string }>();
  const form = useServerForm({ password: '' }, async ({ password }) => {
    await signIn(await accountsApi.resetPassword(token, password));
    toast('Password changed');
    router.replace('/');
  });
  return (
    <AuthScreen
      title="Choose a new password"
      lead="This signs you out on every other phone."
      links={
        <Button variant="link" title="Get a new link" onPress={() => router.replace('/forgot-password')} />
      }
    >
      <FormField
        {...NEW_PASSWORD_INPUT}
        control={form.control}
        name="password"
        label="New password"
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} title="Save password →" />
    </AuthScreen>
  );
}
