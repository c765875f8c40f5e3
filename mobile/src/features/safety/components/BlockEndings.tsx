import { api } from '@market/contract';
import { useApiQuery } from '@/api';
import { Callout } from '@/ui';

const MOST_SHOWN = 6;

/** What the two have open right now. */
export function BlockEndings({ userId }: { userId: string }) {
  const ends = useApiQuery(api.previewBlock, { params: { userId } }, { persist: false, staleTime: 0 }).data
    ?.ends;
  if (!ends?.length) return null;
  const more = ends.length > MOST_SHOWN ? [`${ends.length - MOST_SHOWN} more`] : [];
  const lines = [...ends.slice(0, MOST_SHOWN), ...more].map((line) => `• ${line}`);
  return <Callout tone="warning" title="This will end" message={lines.join('\n')} />;
}
