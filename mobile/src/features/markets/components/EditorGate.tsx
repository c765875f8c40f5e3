import type { UseQueryResult } from '@tanstack/react-query';
import type { Href } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { EmptyView, Loading, QueryView, Screen } from '@/ui';

interface Props<Data, Thing> {
  title: string;
  back: Href;
  query: UseQueryResult<Data>;
  pick: (data: Data) => Thing | undefined;
  children: (thing: Thing) => ReactNode;
}

/** Opens a form on a fresh copy of the thing, and keeps it open whatever later reads bring. */
export function EditorGate<Data, Thing>({ title, back, query, pick, children }: Props<Data, Thing>) {
  const [thing, setThing] = useState<Thing>();
  const found = query.data && !query.isFetching ? pick(query.data) : undefined;
  if (found && !thing) setThing(found);
  if (thing) return children(thing);
  return (
    <Screen title={title} back={back}>
      <QueryView query={query}>
        {() =>
          query.isFetching ? (
            <Loading />
          ) : (
            <EmptyView icon="eye-off-outline" title="Not available" message="It may have been deleted." />
          )
        }
      </QueryView>
    </Screen>
  );
}
