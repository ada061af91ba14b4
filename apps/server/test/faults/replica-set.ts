import { MongoClient } from 'mongodb';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { findFreePort, LOOPBACK_ADDRESS, startProcess } from './processes';

const REPLICA_SET_NAME = 'faults';

async function startNode() {
  const dataDirectory = await mkdtemp(join(tmpdir(), 'meeting-scheduling-faults-'));
  // Hooks run in reverse order, so the process ends before its directory is removed.
  onTestFinished(() => rm(dataDirectory, { recursive: true }));
  const port = await findFreePort();
  const options = {
    replSet: REPLICA_SET_NAME,
    dbpath: dataDirectory,
    bind_ip: LOOPBACK_ADDRESS,
    port,
    wiredTigerCacheSizeGB: 0.25,
    oplogSize: 64,
  };
  const commandArguments = Object.entries(options).map(([name, value]) => `--${name}=${value}`);
  const nodeProcess = await startProcess('mongod', [...commandArguments, '--nounixsocket'], {
    readyText: 'Waiting for connections',
  });
  return { ...nodeProcess, host: `${LOOPBACK_ADDRESS}:${port}` };
}

async function initiateNodes(nodes) {
  const client = new MongoClient(`mongodb://${nodes[0].host}`, { directConnection: true });
  const members = nodes.map(({ host }, index) => ({ _id: index, host }));
  await client
    .db('admin')
    .command({ replSetInitiate: { _id: REPLICA_SET_NAME, members } })
    .finally(() => client.close());
}

/** Starts `nodeCount` mongod processes, with MongoDB's default election timeout, and resolves when one is primary. */
export async function startReplicaSet(nodeCount) {
  const nodes = [];
  while (nodes.length < nodeCount) nodes.push(await startNode());
  await initiateNodes(nodes);
  const url = `mongodb://${nodes.map(({ host }) => host).join(',')}/faults?replicaSet=${REPLICA_SET_NAME}`;
  const client = new MongoClient(url, { serverSelectionTimeoutMS: 60_000 });
  onTestFinished(() => {
    // Closing the client ends its sessions, which a paused node would not answer.
    for (const node of nodes) node.resume();
    return client.close();
  });
  const database = client.db();

  async function findPrimary() {
    const { primary } = await database.command({ hello: 1 });
    return nodes.find(({ host }) => host === primary);
  }

  await findPrimary();
  return { url, nodes, database, findPrimary };
}
