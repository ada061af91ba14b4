import type { Interval } from './types';

/** Returns the union of `intervals` as sorted, disjoint intervals. Touching intervals are joined. */
export function mergeIntervals(intervals: Interval[]): Interval[] {
  // The union does not depend on which start belongs to which end, and typed arrays sort without a comparator.
  const starts = new Float64Array(intervals.map(({ start }) => start)).sort();
  const ends = new Float64Array(intervals.map(({ end }) => end)).sort();
  const merged: Interval[] = [];
  let last: Interval | undefined;
  for (let index = 0; index < intervals.length; index += 1) {
    const start = starts[index] ?? 0;
    const end = ends[index] ?? 0;
    if (last && start <= last.end) {
      last.end = end;
    } else {
      last = { start, end };
      merged.push(last);
    }
  }
  return merged;
}

/** Binary search for the first of `mergedIntervals` that ends after `instant`. */
function findFirstEndingAfter(mergedIntervals: Interval[], instant: number): Interval | undefined {
  let lowIndex = 0;
  let highIndex = mergedIntervals.length;
  while (lowIndex < highIndex) {
    const middleIndex = (lowIndex + highIndex) >>> 1;
    if ((mergedIntervals[middleIndex]?.end ?? Infinity) > instant) highIndex = middleIndex;
    else lowIndex = middleIndex + 1;
  }
  return mergedIntervals[lowIndex];
}

export function overlapsAnyInterval(mergedIntervals: Interval[], start: number, end: number): boolean {
  const interval = findFirstEndingAfter(mergedIntervals, start);
  return interval !== undefined && interval.start < end;
}

export function isInsideAnyInterval(mergedIntervals: Interval[], start: number, end: number): boolean {
  const interval = findFirstEndingAfter(mergedIntervals, start);
  return interval !== undefined && interval.start <= start && end <= interval.end;
}
