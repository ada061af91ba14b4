import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { QueryView } from './query-view';
import { ModalScreen } from './stack-screen';

/** Stands in for a modal until its record has loaded, and shows the loading, offline or error state of `query`. */
export function PendingModalScreen({ title, query }: { title?: string; query: UseQueryResult }): ReactNode {
  return (
    <ModalScreen title={title}>
      <QueryView query={{ ...query, data: undefined }}>{() => null}</QueryView>
    </ModalScreen>
  );
}
