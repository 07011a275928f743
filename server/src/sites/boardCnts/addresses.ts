export const LIST = '/boardCnts/list.do';
export const DOWNLOAD = '/boardCnts/fileDown.do';
export const POSTS = {
  gangwon: '/boardCnts/view.do',
  incheon: '/boardCnts/updateCnt.do',
};

/** An address within the same menu (`m`) and school (`s`) as a page's own. */
export function addressOn(
  { origin, searchParams }: URL,
  path: string,
  query: Record<string, string>,
): string {
  const place = [...searchParams].filter(([name]) => ['m', 's'].includes(name));
  return `${origin}${path}?${new URLSearchParams({ ...Object.fromEntries(place), ...query })}`;
}
