import { CHAT_LIMITS } from '@market/contract';
import { useState, type ReactNode } from 'react';
import { Composer } from '@/ui';
import { useAssistantChat } from '../conversation';

export function AssistantComposer({ leading }: { leading?: ReactNode }) {
  const [text, setText] = useState('');
  const { send } = useAssistantChat();
  return (
    <Composer
      placeholder="Ask AI…"
      maxLength={CHAT_LIMITS.characters}
      leading={leading}
      value={text}
      onChange={setText}
      onSend={() => {
        void send(text);
        setText('');
      }}
    />
  );
}
