import { groupBy } from 'es-toolkit';
import type { Entry } from './entries';

export const withoutSpaces = (text: string): string => text.replaceAll(' ', '');

export type JoinHost = (kindergarten: Entry) => Entry;

/** An attached kindergarten, `<school>병설유치원`, has its class pages on that school's site. */
export function joinHostAmong(schools: Entry[]): JoinHost {
  const byName = new Map(
    Object.entries(groupBy(schools, ({ name }) => withoutSpaces(name))),
  );
  return kindergarten => joinHost(kindergarten, byName);
}

function joinHost(kindergarten: Entry, byName: Map<string, Entry[]>): Entry {
  const hostName = /^(.+)병설유치원$/.exec(
    withoutSpaces(kindergarten.name),
  )?.[1];
  // A branch school, 분교장, drops its last syllable there.
  const hostNames = hostName ? [hostName, `${hostName}장`] : [];
  const namesakes = hostNames.flatMap(name => byName.get(name) ?? []);
  const neighbours = namesakes.filter(
    ({ district }) => district === kindergarten.district,
  );
  const housemates = namesakes.filter(
    ({ address }) => address === kindergarten.address,
  );
  const host = [namesakes, neighbours, housemates].find(
    found => found.length === 1,
  )?.[0];
  return host
    ? {
        ...kindergarten,
        hostSchoolId: host.id,
        homepageUrl: host.homepageUrl || kindergarten.homepageUrl,
      }
    : kindergarten;
}
