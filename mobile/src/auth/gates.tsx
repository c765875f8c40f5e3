import { Redirect, useUnstableGlobalHref } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { rememberHref, useSignedIn, wantedHref } from './session';

function ToSignIn() {
  const [href] = useState(useUnstableGlobalHref());
  useEffect(() => rememberHref(href), [href]);
  return <Redirect href="/sign-in" />;
}

/** Sends a visitor to Sign-in, and remembers the link that they came by. */
export function SignedInOnly({ children }: { children: ReactNode }) {
  return useSignedIn() ? children : <ToSignIn />;
}

/** Once there is a session, leads on to the remembered link. */
export function SignedOutOnly({ children }: { children: ReactNode }) {
  return useSignedIn() ? <Redirect href={wantedHref()} /> : children;
}
