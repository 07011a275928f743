import { omitBy } from 'es-toolkit';
import { expect, test } from 'vitest';
import { holds } from '../../../bench/load/figures';
import { SCENARIOS } from '../../../bench/load/scenarios';
import { simulate } from './simulatedLoad';

// A twentieth of the crowd is as heavy a load at a twentieth of the rate, or of the interval.
const SCALE = 1 / 20;
const LOWER_RATE = { SOURCE_REQUESTS_PER_SECOND: '1' };
const SHORTER_INTERVAL = { POLL_INTERVAL_SECONDS: '30' };

test.each([
  [
    'in a rush every parent is saved and alerted once, and no board is blamed',
    'rush',
    LOWER_RATE,
  ],
  [
    'polls stay on time while most parents pull to refresh',
    'pulls',
    LOWER_RATE,
  ],
  [
    'lunches that were stored yesterday answer at once',
    'lunchesStoredYesterday',
    LOWER_RATE,
  ],
  [
    'one device that never pauses delays neither polls nor class lists',
    'greedyDevice',
    SHORTER_INTERVAL,
  ],
  [
    'alerts come within an interval of an outage, however often parents pulled',
    'outage',
    LOWER_RATE,
  ],
  [
    'a 503 stops one school, and a 429 slows the whole server',
    'retryAfter',
    SHORTER_INTERVAL,
  ],
])('%s', { timeout: 600_000 }, async (_name, scenario, environment) => {
  const figures = await simulate(SCENARIOS[scenario], SCALE, environment);
  expect(omitBy(figures, holds)).toEqual({});
});
