import { ntt } from './ntt';
import type { Platform } from './platform';
import { usm } from './usm';

export const PLATFORMS: Platform[] = [ntt, usm];

/** Address forms of the platforms that we recognise and do not read. */
export const UNSUPPORTED_PLATFORM =
  /boardCnts\/|dggb\/module|xboard\/board\.php|\/\d+\/subMenu\.do/;

/** usm takes the rest, since the address of its class boards has no known form. */
export function platformAt(address: string): Platform {
  const url = new URL(address);
  return (
    PLATFORMS.find(platform => platform !== usm && platform.siteOf(url)) ?? usm
  );
}
