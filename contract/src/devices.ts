import { z } from 'zod';

export const DEVICE_ID_HEADER = 'x-device-id';

export const localeSchema = z.enum(['ko', 'en']);
export type Locale = z.infer<typeof localeSchema>;

export const deviceRegistrationSchema = z.object({
  id: z.guid(),
  platform: z.enum(['ios', 'android', 'web']),
  pushToken: z
    .string()
    .regex(/^[!-~]{1,512}$/, 'must be 1 to 512 printable ASCII characters')
    .nullable()
    .default(null),
  locale: localeSchema.default('ko'),
});
export type DeviceRegistration = z.infer<typeof deviceRegistrationSchema>;

const timeOfDaySchema = z.iso.time({ precision: -1, error: 'must be HH:mm' });

export const quietHoursSchema = z.object({
  enabled: z.boolean(),
  start: timeOfDaySchema,
  end: timeOfDaySchema,
  timeZone: z.string().min(1).max(64),
});
export type QuietHours = z.infer<typeof quietHoursSchema>;

/** Some Android phones name their zone by its offset, which the zone database signs the other way. */
export function zoneName(timeZone: string): string {
  return timeZone.replace(
    /^GMT([+-])0?(\d+):00$/,
    (_all, sign, offset) => `Etc/GMT${sign === '+' ? '-' : '+'}${offset}`,
  );
}

export const DEFAULT_QUIET_HOURS: QuietHours = {
  enabled: true,
  start: '22:00',
  end: '07:00',
  timeZone: 'Asia/Seoul',
};
