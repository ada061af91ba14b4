import concurrently from 'concurrently';
import { LOCAL_MONGODB_URL, initiateReplicaSetOrExit } from '../apps/server/dev/initiate-replica-set';

// Checked first, so that a missing database is reported before the bundlers fill the terminal.
await initiateReplicaSetOrExit(process.env.MONGODB_URL ?? LOCAL_MONGODB_URL);

console.log(`
  App preview    http://localhost:8082
  Metro          port 8081; open the development build on a phone in the same network
`);

const expoEnvironment = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1', BROWSER: 'none' };
const { result } = concurrently(
  [
    { name: 'server', command: 'tsx watch --clear-screen=false apps/server/dev/main.ts' },
    { name: 'metro', command: 'expo start --dev-client --port 8081', cwd: 'apps/mobile', env: expoEnvironment },
    { name: 'preview', command: 'expo start --web --port 8082', cwd: 'apps/preview', env: expoEnvironment },
  ],
  { killOthersOn: ['failure', 'success'], prefixColors: ['green', 'blue', 'magenta'] },
);
await result.catch(() => (process.exitCode = 1));
