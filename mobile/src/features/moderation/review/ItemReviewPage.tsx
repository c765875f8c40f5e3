import { api } from '@market/contract';
import { useLocalSearchParams } from 'expo-router';
import { useDebouncedCallback } from 'use-debounce';
import { invalidate, useApiQuery } from '@/api';
import { useServerEvent } from '@/socket';
import { blockingProblem, Loading, ProblemView, Screen } from '@/ui';
import { takeNext } from '../console/shift';
import { useKeys } from '../keys/use-keys';
import { CaseReview } from './CaseReview';

const SETTLE_MS = 400;

function ItemReview({ id }: { id: string }) {
  const query = useApiQuery(api.getCase, { params: { id } }, { staleTime: 0 });
  const refresh = useDebouncedCallback(() => invalidate(api.getCase, api.listCaseLog), SETTLE_MS);
  useServerEvent('case.changed', (changed) => changed.id === id && refresh());

  // Never a cached copy: it may be an older version, and each reading of a thread must reach the log.
  const file = query.isFetchedAfterMount ? query.data : undefined;
  const problem = blockingProblem({ ...query, data: file });
  useKeys({ n: problem !== null && (() => takeNext({ inPlace: true })) });

  if (file && !problem) return <CaseReview file={file} />;
  return (
    <Screen wide back="/staff" title="Item Review">
      {problem ? <ProblemView error={problem} onRetry={query.refetch} /> : <Loading />}
    </Screen>
  );
}

export function ItemReviewPage() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ItemReview key={id} id={id} />;
}
