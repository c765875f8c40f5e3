import { api } from '@market/contract';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { callApi, notifyProblem, useApiMutation } from '@/api';
import { useAccount } from '@/auth';
import { notify } from '@/lib';
import { saveFile } from '@/lib/save-file';
import { forgetWhatWasSeen } from './forget';
import type { SafetySubject } from './sheets';

export const useHasBlocked = (userId: string) => useAccount().blockedIds.includes(userId);

export function useBlocking({ targetType, userId, userName }: SafetySubject) {
  const blocking = useApiMutation(api.blockUser, {
    onSuccess() {
      // Their listing or Market is about to vanish, and so may the screens under it.
      if (targetType === 'listing' || targetType === 'market') {
        if (router.canDismiss()) router.dismissAll();
        else router.replace('/');
      }
      forgetWhatWasSeen();
      notify(`${userName} is blocked`);
    },
  });
  return { ...blocking, block: () => blocking.mutateAsync({ params: { userId } }) };
}

export const useSavingCopy = (reportId: string) =>
  useMutation({
    async mutationFn() {
      const page: unknown = await callApi(api.getReportCopy, { params: { id: reportId } });
      await saveFile(`report-${reportId.slice(0, 8)}.html`, 'text/html', String(page));
    },
    onError: notifyProblem,
  });
