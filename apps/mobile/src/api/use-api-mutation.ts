import type { Endpoint, EndpointRequest, EndpointResponse } from '@repo/contracts';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useRef } from 'react';
import { useDeviceServices } from '../device/device-services';
import { useApi } from './api-context';
import { assertOnline } from './online';
import { invalidateResources, type Resource } from './query-client';
import { hasErrorCode, isTemporaryError } from './request-error';

export type ApiMutation<Definition extends Endpoint> = UseMutationResult<
  EndpointResponse<Definition>,
  Error,
  EndpointRequest<Definition>
>;

interface ApiMutationOptions<Definition extends Endpoint> {
  /** Refetched after the request, also after a refusal: a conflict means that the cached data is stale. */
  invalidates?: Resource[];
  /** Runs before the refetch, for example to write the response to the cache. */
  onSuccess?: (response: EndpointResponse<Definition>, request: EndpointRequest<Definition>) => unknown;
  /** Turns the error toast off. */
  hasOwnErrorDisplay?: boolean;
}

/** Every write goes through here: it is refused while offline, carries an idempotency key, and shows its error. */
export function useApiMutation<Definition extends Endpoint>(
  endpoint: Definition,
  { invalidates = [], onSuccess, hasOwnErrorDisplay }: ApiMutationOptions<Definition> = {},
): ApiMutation<Definition> {
  const { sendApiRequest, queryClient } = useApi();
  const { createUuid } = useDeviceServices();
  const idempotencyKeyRef = useRef<string>(undefined);

  return useMutation({
    mutationFn: async (request: EndpointRequest<Definition>) => {
      assertOnline();
      idempotencyKeyRef.current ??= createUuid();
      return sendApiRequest(endpoint, request, idempotencyKeyRef.current);
    },
    onSuccess,
    onSettled(_response, error) {
      // After a timeout the write may have happened, so the user's retry must carry the same key.
      if (isTemporaryError(error)) return;
      idempotencyKeyRef.current = undefined;
      if (!hasErrorCode(error, 'validation_failed')) void invalidateResources(queryClient, invalidates);
    },
    meta: { hasOwnErrorDisplay },
  });
}
