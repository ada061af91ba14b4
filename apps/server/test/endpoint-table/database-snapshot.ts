/** Maps the name of each collection to its documents. */
export async function readSnapshot({ collections }) {
  const entries = Object.entries(collections).map(async ([name, collection]) => [
    name,
    await collection.find().sort({ _id: 1 }).toArray(),
  ]);
  return Object.fromEntries(await Promise.all(entries));
}

/** Rewrites the collections that differ from `snapshot`. */
export async function restoreSnapshot(server, snapshot) {
  const currentSnapshot = await readSnapshot(server);
  const changedNames = Object.keys(snapshot).filter(
    (name) => JSON.stringify(snapshot[name]) !== JSON.stringify(currentSnapshot[name]),
  );
  await Promise.all(
    changedNames.map((name) => {
      const insertions = snapshot[name].map((document) => ({ insertOne: { document } }));
      return server.collections[name].bulkWrite([{ deleteMany: { filter: {} } }, ...insertions], {
        writeConcern: { w: 1 },
      });
    }),
  );
}
