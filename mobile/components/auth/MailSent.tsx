// Says where an emailed link went. A server without mail keeps it for its operator.
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Loading } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { accountsApi } from '@/lib/api/accounts';

export function MailSent({ message }: { message: string }): ReactElement {
  const config = useQuery({ queryKey: ['config'], queryFn: accountsApi.config });
  if (config.isPending) return <Loading />;
  return (
    <Text role="status">
      {config.data?.mailConfigured === false
        ? 'Mail is not set up on this server. Ask whoever runs it for your link, which is on its console.'
        : message}
    </Text>
  );
}
