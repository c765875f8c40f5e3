import { api } from '@market/contract';
import { useState } from 'react';
import { useDebounce } from 'use-debounce';
import { useApiQuery } from '@/api';
import { Avatar, EmptyView, Input, QueryView, Row, RowGroup, Screen } from '@/ui';
import { personHref } from './shift';
import { StaffListings } from './StaffListings';

const TYPING_PAUSE_MS = 300;

export function LookUpPage() {
  const [typed, setTyped] = useState('');
  const [q] = useDebounce(typed.trim(), TYPING_PAUSE_MS);
  const enough = api.staffLookUp.query.safeParse({ q }).success;
  const found = useApiQuery(api.staffLookUp, { query: { q } }, { enabled: enough, keepPrevious: true });

  return (
    <Screen title="Look up" back="/staff">
      <Input
        autoFocus
        role="searchbox"
        label="Name, email, listing or link"
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={300}
        value={typed}
        onChangeText={setTyped}
      />
      {enough ? (
        <QueryView query={found}>
          {({ people, listings }) => (
            <>
              {people.length > 0 && (
                <RowGroup title="People">
                  {people.map(({ id, displayName, email, area, suspension }) => (
                    <Row
                      key={id}
                      leading={<Avatar name={displayName} size={36} />}
                      label={displayName}
                      detail={`${email} · ${area}`}
                      value={suspension ? 'Suspended' : undefined}
                      href={personHref(id)}
                    />
                  ))}
                </RowGroup>
              )}
              <StaffListings listings={listings} />
              {people.length + listings.length === 0 && (
                <EmptyView
                  icon="search-outline"
                  title="Nothing found"
                  message="Try an email address, or paste the listing’s link."
                />
              )}
            </>
          )}
        </QueryView>
      ) : (
        <EmptyView
          icon="search-outline"
          title="Find anyone or anything"
          message="Listings are found in any state, and you can open a case on each."
        />
      )}
    </Screen>
  );
}
