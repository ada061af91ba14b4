import type { Db } from 'mongodb';

/** Increase this with any change to stored documents that an older server would misread. */
export const FORMAT_VERSION = 1;

interface FormatDocument {
  _id: 'format';
  version: number;
}

/** Records `FORMAT_VERSION` in a database that has no version yet, and returns the database's version. */
export async function initializeFormatVersion(database: Db): Promise<number> {
  const existingFormat = await database
    .collection<FormatDocument>('metadata')
    .findOneAndUpdate({ _id: 'format' }, { $setOnInsert: { version: FORMAT_VERSION } }, { upsert: true });
  return existingFormat?.version ?? FORMAT_VERSION;
}
