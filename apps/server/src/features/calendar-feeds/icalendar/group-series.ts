import { findProperty, type Component } from './read-components';

function getSequence(event: Component): number {
  return Number(findProperty(event, 'SEQUENCE')?.value) || 0;
}

/** Among events with one RECURRENCE-ID, or with none, keeps those with the highest SEQUENCE. */
function dropSupersededEvents(events: Component[]): Component[] {
  if (events.length === 1) return events;
  const getKey = (event: Component): string | undefined => findProperty(event, 'RECURRENCE-ID')?.value;
  const maxSequences = new Map<string | undefined, number>();
  for (const event of events) {
    maxSequences.set(getKey(event), Math.max(getSequence(event), maxSequences.get(getKey(event)) ?? -Infinity));
  }
  return events.filter((event) => getSequence(event) === maxSequences.get(getKey(event)));
}

/** Groups the current VEVENTs by UID. An event without a UID is a series of its own. */
export function groupSeries(components: Component[], ignoredUids: string[]): Component[][] {
  const eventsByUid = new Map<string | Component, Component[]>();
  for (const event of components.filter(({ name }) => name === 'VEVENT')) {
    const key = findProperty(event, 'UID')?.value || event;
    const events = eventsByUid.get(key);
    if (events) events.push(event);
    else eventsByUid.set(key, [event]);
  }
  for (const uid of ignoredUids) eventsByUid.delete(uid);
  return [...eventsByUid.values()].map(dropSupersededEvents);
}
