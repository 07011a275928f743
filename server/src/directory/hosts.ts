import type { Entry } from './entries';

export const withoutSpaces = (text: string): string => text.replaceAll(' ', '');

/** An attached kindergarten, `<school>병설유치원`, has its class pages on that school's site. */
export function joinHost(kindergarten: Entry, schools: Entry[]): Entry {
  const hostName = /^(.+)병설유치원$/.exec(
    withoutSpaces(kindergarten.name),
  )?.[1];
  // A branch school, 분교장, drops its last syllable there.
  const hostNames = hostName ? [hostName, `${hostName}장`] : [];
  const namesakes = schools.filter(({ name }) =>
    hostNames.includes(withoutSpaces(name)),
  );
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
