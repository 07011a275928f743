const MODULE =
  /^\/([\w.-]+)\/(?:na\/ntt|cv\/clashmpg|ad\/fm|dv\/dietView|cm\/cntnts)\//;
export const LIST = 'selectNttList.do';
export const POST = 'selectNttInfo.do';

export function siteOf({ pathname }: URL): string | undefined {
  return MODULE.exec(pathname)?.[1];
}
