/** An http or https address, without the session id that Java servers add to each link. */
export function webUrl(
  address: string | undefined,
  base?: URL | string,
): URL | undefined {
  const url =
    address === undefined
      ? null
      : URL.parse(
          address.replace(/;jsessionid=[^?#/]*/i, ''),
          base?.toString(),
        );
  return url?.protocol === 'http:' || url?.protocol === 'https:'
    ? url
    : undefined;
}
