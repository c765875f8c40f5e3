import { useEffect, useId } from 'react';
import { ScrollView, View } from 'react-native';
import { create } from 'zustand';
import { Button } from './Button';
import { Overlay } from './Overlay';
import { Heading, Text } from './Text';

interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

const useDialog = create<{ hosts: string[]; open?: Question & { answer: (yes: boolean) => void } }>(() => ({
  hosts: [],
}));

/** Asks for a decision in a dialog. */
export function askToConfirm(question: Question) {
  useDialog.getState().open?.answer(false);
  return new Promise<boolean>((resolve) => {
    function answer(yes: boolean) {
      useDialog.setState({ open: undefined });
      resolve(yes);
    }
    useDialog.setState({ open: { ...question, answer } });
  });
}

/** iOS presents a modal only from the topmost one, so the root and each sheet hold a host, and the last draws. */
export function ConfirmHost() {
  const id = useId();
  const open = useDialog((dialog) => (dialog.hosts.at(-1) === id ? dialog.open : undefined));
  useEffect(() => {
    useDialog.setState(({ hosts }) => ({ hosts: [...hosts, id] }));
    return () => useDialog.setState(({ hosts }) => ({ hosts: hosts.filter((host) => host !== id) }));
  }, [id]);

  if (!open) return null;
  const { title, message, confirmLabel, cancelLabel = 'Cancel', destructive, answer } = open;
  return (
    <Overlay label={title} onDismiss={() => answer(false)}>
      <View className="m-auto max-h-[85%] w-[88%] max-w-sm rounded-2xl border border-line-strong bg-card">
        <ScrollView contentContainerClassName="gap-2 p-6">
          <Heading>{title}</Heading>
          {message ? (
            <Text variant="callout" tone="second">
              {message}
            </Text>
          ) : null}
          <View className="mt-3 flex-col-reverse gap-2">
            <Button label={cancelLabel} variant="secondary" onPress={() => answer(false)} />
            <Button
              label={confirmLabel}
              variant={destructive ? 'danger' : 'primary'}
              onPress={() => answer(true)}
            />
          </View>
        </ScrollView>
      </View>
    </Overlay>
  );
}

export const askToDiscard = () =>
  askToConfirm({
    title: 'Discard your changes?',
    message: "What you entered hasn't been saved.",
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    destructive: true,
  });
