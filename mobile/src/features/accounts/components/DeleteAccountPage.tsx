import { api } from '@market/contract';
import { useState } from 'react';
import { View } from 'react-native';
import { useApiMutation } from '@/api';
import { endSession, useAccount } from '@/auth';
import { notify } from '@/lib';
import { Button, Callout, Card, Heading, Icon, Input, Screen, Text } from '@/ui';

const WORD = 'DELETE';

const ERASED = [
  'Your Market, listings, drafts, photos and permits',
  'Your messages. Others keep their own, and see “Deleted user”',
  'Your Notebook, Grow Logs, follows and reports',
  'Open orders and requests, which are canceled',
];

/** `eraseFromDevice` removes what other features keep for the account on this device. */
export function DeleteAccountPage({
  eraseFromDevice,
}: {
  eraseFromDevice: (accountId: string) => Promise<unknown>;
}) {
  const { id, email } = useAccount();
  const [typed, setTyped] = useState('');
  const deletion = useApiMutation(api.deleteMe, {
    onSuccess() {
      endSession();
      notify('Your account was deleted');
      void eraseFromDevice(id);
    },
  });
  const problem = deletion.error;

  return (
    <Screen
      title="Delete Account"
      back="/settings"
      footer={
        <>
          {problem && (
            <Callout
              tone="danger"
              title={problem.offline ? "Couldn't confirm the deletion" : 'Your account was not deleted'}
              message={problem.message}
            />
          )}
          <Button
            variant="danger"
            label="Delete my account"
            disabled={typed.trim().toUpperCase() !== WORD}
            busy={deletion.isPending}
            onPress={() => deletion.mutateAsync().catch(() => {})}
          />
        </>
      }
    >
      <Card className="gap-3">
        <Heading>This cannot be undone</Heading>
        <Text variant="callout" tone="second">
          Deleting {email} erases:
        </Text>
        {ERASED.map((line) => (
          <View key={line} className="flex-row gap-2">
            <Icon name="close-circle" size={20} tone="danger" />
            <Text variant="callout" className="flex-1">
              {line}
            </Text>
          </View>
        ))}
      </Card>
      <Card>
        <Input
          label={`Type ${WORD} to confirm`}
          value={typed}
          onChangeText={setTyped}
          autoCapitalize="characters"
          autoCorrect={false}
          hint="The same email can start again later, empty."
        />
      </Card>
    </Screen>
  );
}
