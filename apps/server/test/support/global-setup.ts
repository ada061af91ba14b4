import { initiateReplicaSet } from '../../dev/initiate-replica-set';
import { buildTestDatabaseUrl } from './test-database';

export default function setUpDatabase() {
  return initiateReplicaSet(buildTestDatabaseUrl('setup'));
}
