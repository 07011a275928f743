import { webUrl } from '../html/urls';
import { boardCnts } from './boardCnts';
import { dggb } from './dggb';
import { ntt } from './ntt';
import type { Platform } from './platform';
import type { BoardLocation, PlatformName, SchoolBoardSource } from './types';
import { usm } from './usm';

export const PLATFORMS: Record<PlatformName, Platform> = {
  ntt,
  boardCnts,
  dggb,
  usm,
};

/** Gwangju's, which we recognise and do not read. */
export const UNSUPPORTED_PLATFORM = /xboard\/board\.php/;

const SITE_IN_PATH =
  /^(?:\/_class\/board\/\w+|\/_cmm\/\w+|\/upload)?\/([\w-]+)(?:\/|$)/;

/** For an address that no menu led to. usm takes the rest, since the address of its class boards has no known form. */
export function locationAt(address: string): BoardLocation {
  const url = new URL(address);
  const { name } =
    Object.values(PLATFORMS).find(
      platform => platform.siteOf(url) !== undefined,
    ) ?? usm;
  return { platform: name, locator: address, publicUrl: address };
}

/** The school board whose list an operator names. Any spelling of its address gives the same `sourceId`. */
export function boardAtAddress(
  address: string,
  name: string,
): SchoolBoardSource {
  const url = webUrl(address) ?? new URL(address);
  const location = locationAt(url.href);
  const source = PLATFORMS[location.platform].boardAt(url);
  return { ...location, sourceId: address, ...source, name, grade: null };
}

/** One key for all of a school's addresses, on a host that may carry many schools. */
export function siteKeyOf(url: URL): string {
  const { origin, pathname } = url;
  const site =
    PLATFORMS[locationAt(url.href).platform].siteOf(url) ??
    SITE_IN_PATH.exec(pathname)?.[1];
  return site ? `${origin}/${site}` : origin;
}
