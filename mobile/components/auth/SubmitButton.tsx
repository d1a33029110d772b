// The foot of a server form: why the last try failed, and the button that sends it.
import type { ReactElement } from 'react';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { ErrorText, Retry } from '@/components/ui/States';
import type { Submission } from './useServerForm';

interface SubmitButtonProps extends Pick<ButtonProps, 'title' | 'variant'> {
  form: Submission;
}

export function SubmitButton({ form: { submit, busy, failure }, ...rest }: SubmitButtonProps): ReactElement {
  return (
    <>
      {failure?.worthRetrying && <Retry message={failure.message} onRetry={submit} />}
      {failure?.worthRetrying === false && <ErrorText>{failure.message}</ErrorText>}
      <Button {...rest} busy={busy} onPress={submit} />
    </>
  );
}
