import { chatSocket } from '@market/contract';
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useForeground } from '@/api';
import { sendOverSocket, useOnConnect } from '@/socket';

/** Marks a thread read up to `seq` while it is on screen. */
export function useReadMarker(threadId: string, seq: number | undefined) {
  const [focused, foreground] = [useIsFocused(), useForeground()];
  const shownSeq = focused && foreground ? seq : undefined;
  // A mark that is lost with the connection is sent again when it returns.
  const mark = () =>
    shownSeq && sendOverSocket(chatSocket.read.name, { threadId, seq: shownSeq }).catch(() => {});
  const markNow = useEffectEvent(mark);
  useEffect(() => void markNow(), [shownSeq]);
  useOnConnect(mark);
}
