/** Maps each distinct element of `values` to its number of occurrences. */
export function countValues(values) {
  const counts = {};
  for (const value of values) counts[value] = (counts[value] ?? 0) + 1;
  return counts;
}

/** Sends one request after another, and returns how many got each status. `sendRequest` resolves to a status. */
export async function countStatuses(requestCount, sendRequest) {
  const statuses = [];
  for (let index = 0; index < requestCount; index += 1) statuses.push(await sendRequest(index));
  return countValues(statuses);
}
