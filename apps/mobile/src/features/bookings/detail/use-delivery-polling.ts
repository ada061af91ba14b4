import type { endpoints } from '@repo/contracts';
import { SECOND_MS } from '@repo/time';
import { useEffect } from 'react';
import type { ApiQuery } from '../../../api/use-api-query';

const POLL_INTERVAL_MS = 3 * SECOND_MS;

/** Refetches the booking while one of its emails is pending. A failed refetch ends the polling. */
export function useDeliveryPolling({ data, isError, refetch }: ApiQuery<typeof endpoints.getBooking>): void {
  const hasPendingEmail = data?.history.some(({ emails }) => emails.some(({ status }) => status === 'pending'));
  useEffect(() => {
    if (!hasPendingEmail || isError) return;
    const timer = setInterval(() => void refetch({ cancelRefetch: false }), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [hasPendingEmail, isError, refetch]);
}
