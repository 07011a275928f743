import { availableParallelism } from 'node:os';
import concurrently from 'concurrently';

// The longest first, so that the short ones fill in beside them.
const PARTS = [
  'test:browser',
  'test:server',
  'test:bundles',
  'test:app',
  'typecheck',
  'lint',
];

const { result } = concurrently(
  PARTS.map(name => ({
    name,
    command: `npm run -s ${name}`,
    // Installing has just built the command and the web app, and the parts share them.
    env: { ALREADY_BUILT: '1' },
  })),
  {
    maxProcesses: Math.max(2, availableParallelism() - 1),
    group: true,
    prefix: 'none',
    timings: true,
  },
);
process.exitCode = await result.then(
  () => 0,
  () => 1,
);
