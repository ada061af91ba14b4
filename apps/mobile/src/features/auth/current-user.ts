import type { User } from '@repo/contracts';
import type { TimeFormatter } from '@repo/time';
import { createContext, use } from 'react';
import { useTimeFormatter } from '../../device/use-time-formatter';

export const CurrentUserContext = createContext<User | null>(null);

export function useCurrentUser(): User {
  const user = use(CurrentUserContext);
  if (!user) throw new Error('useCurrentUser must be called inside SignedInLayout');
  return user;
}

/** Formats times in the zone of the signed-in user's profile. */
export function useViewerTimeFormatter(): TimeFormatter {
  return useTimeFormatter(useCurrentUser().timeZone);
}
