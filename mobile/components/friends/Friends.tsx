// The Friends tab: invite someone by name and phone, or find them in the address book.
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { NAME_INPUT, PHONE_INPUT } from '@/components/auth/inputs';
import { SubmitButton } from '@/components/auth/SubmitButton';
import { checked, useServerForm } from '@/components/auth/useServerForm';
import { InviteSheet } from '@/components/join/InviteSheet';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Card, Row } from '@/components/ui/Card';
import { FormField } from '@/components/ui/FormField';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { accountsApi } from '@/lib/api/accounts';
import { parseLocalPhone } from '@/lib/contacts/localPhone';
import type { Contact } from '@/lib/contacts/useContacts';
import { ContactSearch } from './ContactSearch';

export function Friends(): ReactElement {
  const [friend, setFriend] = useState<Contact | null>(null);
  const form = useServerForm({ name: '', phone: '' }, async (typed) => {
    const phone = checked(parseLocalPhone(typed.phone));
    setFriend({ name: typed.name.trim(), phone, ...(await accountsApi.lookup(phone)) });
  });
  function close(): void {
    setFriend(null);
    form.reset();
  }
  return (
    <Screen title="Friends" header="tab">
      <ContactSearch onPick={setFriend} />
      <Section label="Invite a friend">
        <Card>
          <Text tone="secondary">
            Set up an account for someone new, then text them its link or show its QR code. Their rounds are
            kept until they claim it.
          </Text>
          <FormField
            {...NAME_INPUT}
            control={form.control}
            name="name"
            autoComplete="off"
            onNext={() => form.setFocus('phone')}
          />
          <FormField
            {...PHONE_INPUT}
            control={form.control}
            name="phone"
            autoComplete="off"
            onSubmitEditing={form.submit}
          />
          <SubmitButton form={form} title="Invite →" />
        </Card>
      </Section>
      <InviteSheet
        invitee={friend && !friend.person ? { name: friend.name, phone: friend.phone } : null}
        onClose={close}
      />
      {friend?.person && (
        <Sheet title="Already on Carryover" onClose={close}>
          <Row
            title={friend.person.name}
            detail={friend.person.homeClub}
            left={<Avatar name={friend.person.name} />}
          />
          <Text tone="secondary">Add them to a round by this number, and it appears on their Home.</Text>
          <Button
            title="Start a round →"
            onPress={() => {
              close();
              router.push('/new-round');
            }}
          />
        </Sheet>
      )}
    </Screen>
  );
}
