import type { ReactNode } from 'react';

/** Mounted for as long as a user is signed in, inside the navigator. */
export function SessionEffects(): ReactNode {
  return null;
}
