import { setImmediate } from 'node:timers/promises';

export async function heldRequests({ metrics }) {
  const { values } = await metrics.getSingleMetric('push_held_requests').get();
  return values[0].value;
}

/** Resolves once this many syncs have looked for pushes, found none and are waiting. */
export async function untilHeld(context, count = 1) {
  while ((await heldRequests(context)) !== count) {
    await setImmediate();
  }
}
