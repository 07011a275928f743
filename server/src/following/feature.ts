import {
  deviceRegistrationSchema,
  HOUR,
  quietHoursSchema,
} from '@notice-board/contract';
import type { Context, Feature } from '../context';
import {
  eraseDevice,
  eraseUnseenDevices,
  registerDevice,
  setQuietHours,
} from './devices';
import { schoolRoutes } from './schoolRoutes';
import { studentRoutes } from './studentRoutes';

export function followingFeature(context: Context): Feature {
  return {
    publicRoutes: api => {
      api.post(
        '/devices',
        {
          schema: {
            summary: 'Register a device, or update it',
            body: deviceRegistrationSchema,
            response: { 200: deviceRegistrationSchema },
          },
        },
        async request => {
          await api.admit.registration(request, request.body.id);
          await registerDevice(context, request.body);
          return request.body;
        },
      );
    },
    deviceRoutes: api => {
      api.put(
        '/devices/me/quiet-hours',
        {
          schema: {
            summary: 'Set the hours in which pushes are held',
            body: quietHoursSchema,
            response: { 200: quietHoursSchema },
          },
        },
        async ({ device, body }) => {
          await setQuietHours(context, device.key, body);
          return body;
        },
      );
      api.delete(
        '/devices/me',
        { schema: { summary: 'Erase all that is held about the device' } },
        async ({ device }, reply) => {
          await eraseDevice(context, device.key);
          await context.upkeep.wipeDeleted();
          return reply.status(204).send();
        },
      );
      schoolRoutes(api, context);
      studentRoutes(api, context);
    },
    jobs: [
      {
        name: 'purge-devices',
        everyMs: HOUR,
        run: () => eraseUnseenDevices(context),
      },
    ],
  };
}
