import { mentionsStreetAddress } from '@market/contract';
import { Callout } from '@/ui';

export function PublicTextWarning({ texts }: { texts: (string | null | undefined)[] }) {
  if (!texts.some((text) => mentionsStreetAddress(text ?? ''))) return null;
  return (
    <Callout
      tone="warning"
      message="This looks like a street address, and everyone can read it. Keep your address in a pickup spot's private directions."
    />
  );
}
