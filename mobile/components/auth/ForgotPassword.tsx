// Asking for a link that resets the password.
import { type ReactElement, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/FormField';
import { goBack } from '@/components/ui/Header';
import { accountsApi } from '@/lib/api/accounts';
import { AuthScreen } from './AuthScreen';
import { EMAIL_INPUT } from './inputs';
import { MailSent } from './MailSent';
import { SubmitButton } from './SubmitButton';
import { useServerForm } from './useServerForm';

export function ForgotPassword(): ReactElement {
  const [sentTo, setSentTo] = useState<string | null>(null);
  const form = useServerForm({ email: '' }, async ({ email }) => {
    await accountsApi.forgotPassword(email);
    setSentTo(email.trim());
  });
  return (
    <AuthScreen
      title="Forgot password"
      lead="We email you a link to choose a new one."
      links={<Button variant="link" title="← Back to sign in" onPress={() => goBack('/sign-in')} />}
    >
      {sentTo === null ? (
        <>
          <FormField
            {...EMAIL_INPUT}
            control={form.control}
            name="email"
            enterKeyHint="send"
            onSubmitEditing={form.submit}
          />
          <SubmitButton form={form} title="Email me a link" />
        </>
      ) : (
        <>
          <MailSent message={`If ${sentTo} has an account, a link is on its way. It works for an hour.`} />
          <Button variant="neutral" title="Try another email" onPress={() => setSentTo(null)} />
        </>
      )}
    </AuthScreen>
  );
}
