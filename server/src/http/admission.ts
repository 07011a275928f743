import type { CreateRateLimitOptions } from '@fastify/rate-limit';
import { DEVICE_ID_HEADER, HOUR, MINUTE } from '@notice-board/contract';
import type { FastifyRequest } from 'fastify';
import type { Context } from '../context';
import type { Admission, Api } from './api';
import { ApiError } from './errors';
import { Identities, REMEMBERED_DEVICES } from './identities';

function rateLimit(
  api: Api,
  unit: string,
  options: CreateRateLimitOptions & { max: number },
): (request: FastifyRequest) => Promise<void> {
  const sized = { ...options, cache: REMEMBERED_DEVICES };
  const count = api.createRateLimit(sized);
  return async request => {
    const usage = await count(request);
    if (!usage.isAllowed && usage.isExceeded) {
      throw new ApiError('rate_limited', `${options.max} ${unit}`, {
        retryAfterSeconds: usage.ttlInSeconds,
      });
    }
  };
}

/** A carrier puts thousands of phones behind one address, so only new devices count against it. */
export function createAdmission(api: Api, context: Context): Admission {
  const identities = new Identities(context);
  const countForDevice = rateLimit(api, 'requests a minute', {
    max: context.settings.DEVICE_REQUESTS_PER_MINUTE,
    timeWindow: MINUTE,
    keyGenerator: request => request.device.key,
  });
  const countForAddress = rateLimit(api, 'new devices an hour', {
    max: context.settings.REGISTRATIONS_PER_ADDRESS_PER_HOUR,
    timeWindow: HOUR,
  });
  return {
    async device(request) {
      const id = request.headers[DEVICE_ID_HEADER];
      if (typeof id !== 'string') {
        throw new ApiError('unknown_device', 'no X-Device-Id header');
      }
      const device = await identities.find(id);
      if (!device) {
        throw new ApiError('unknown_device');
      }
      request.device = device;
      await countForDevice(request);
    },
    async registration(request, id) {
      const device = await identities.find(id);
      if (!device) {
        return countForAddress(request);
      }
      request.device = device;
      return countForDevice(request);
    },
  };
}
