/** The first web address in a directory cell, or '' when it holds none. */
export function normalizeHomepage(cell: string): string {
  const [first = ''] = cell.replace(/^[\s?]+/, '').replace(/www,/i, 'www.').replace(/\/\/\s+/, '//').split(/,?\s|,(?=http|www)/i);
  const [, secure = '', rest] = /^(?:http(s)?[:;]?\/+|http(?:s)?:)*(.*)$/i.exec(first) ?? [];
  const url = URL.parse(`http${secure}://${rest}`);
  if (!url?.hostname.includes('.') || url.username) {
    return '';
  }
  url.hash = '';
  return url.href;
}
