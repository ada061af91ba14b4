import type { Context } from '../context';

type Reads<Results> = { [Index in keyof Results]: () => Promise<Results[Index]> };

/** Runs independent reads in parallel, or in order inside a transaction, whose session allows one call at a time. */
export async function runReads<Results extends unknown[]>(
  { session }: Context,
  reads: [...Reads<Results>],
): Promise<Results> {
  if (!session) return (await Promise.all(reads.map((read) => read()))) as Results;
  const results: unknown[] = [];
  for (const read of reads) results.push(await read());
  return results as Results;
}
