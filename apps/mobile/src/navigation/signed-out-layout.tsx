import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useHeaderOptions } from './use-header-options';

export function SignedOutLayout(): ReactNode {
  return <Stack screenOptions={useHeaderOptions()} />;
}
