import type { endpoints, Slot } from '@repo/contracts';
import { addMonths, getDayStart, getLocalDate, getMonth, groupByLocalDate } from '@repo/time';
import { useState } from 'react';
import { useApiQuery, type ApiQuery } from '../../api/use-api-query';
import { useCurrentUser } from '../auth/current-user';

type SlotEndpoint = typeof endpoints.listSlots | typeof endpoints.listRescheduleSlots;

interface SlotSource {
  endpoint: SlotEndpoint;
  /** The meeting type or booking that `endpoint` addresses. */
  id: string;
  /** The picker opens on the date of this instant, or else on the first free date of the current month. */
  initialInstant?: number;
}

export interface SlotSelection {
  query: ApiQuery<SlotEndpoint>;
  month: string;
  /** The slots of `month`, by date in the viewer's time zone. */
  slotsByDate: Map<string, Slot[]>;
  date: string | undefined;
  /** Becomes undefined when a refetch no longer lists the selected start. */
  slot: Slot | undefined;
  selectMonth: (month: string) => void;
  selectDate: (date: string) => void;
  selectStart: (start: string) => void;
}

/** The state of a `SlotPicker`. It loads one month at a time. */
export function useSlotSelection({ endpoint, id, initialInstant }: SlotSource): SlotSelection {
  const { timeZone } = useCurrentUser();
  const [preferredDate, selectDate] = useState(() => getLocalDate(Math.max(initialInstant ?? 0, Date.now()), timeZone));
  const [month, selectMonth] = useState(getMonth(preferredDate));
  const [start, selectStart] = useState<string>();

  function formatMonthStart(monthOffset: number): string {
    return new Date(getDayStart(`${addMonths(month, monthOffset)}-01`, timeZone)).toISOString();
  }

  const request = { params: { id }, query: { from: formatMonthStart(0), to: formatMonthStart(1) } };
  const query = useApiQuery('slots', endpoint, request, { staleTime: 0 });
  const slotsByDate = groupByLocalDate(query.data?.slots ?? [], (slot) => Date.parse(slot.start), timeZone);
  const dates = [...slotsByDate.keys()];
  const date = dates.find((freeDate) => freeDate >= preferredDate) ?? dates[0];
  const slot = date ? slotsByDate.get(date)?.find((freeSlot) => freeSlot.start === start) : undefined;

  return { query, month, slotsByDate, date, slot, selectMonth, selectDate, selectStart };
}
