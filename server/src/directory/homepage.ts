/** The first web address in a directory cell, or '' when it holds none. */
export function normalizeHomepage(cell: string): string {
  const [first = ''] = cell
    .replace(/^[\s?]+/, '')
    .replace(/(\/\/|www[.,])\s+/gi, '$1')
    .split(/,?\s|,(?=http|www)/i);
  const [, secure = '', host = '', rest] =
    /^(?:http(s)?(?:[:;]?\/+|:))*([^/?#]*)(.*)$/i.exec(first) ?? [];
  const labels = host.split(/[.,]/).filter(Boolean);
  const url = URL.parse(`http${secure}://${labels.join('.')}${rest}`);
  if (!url || labels.length < 2 || url.username) {
    return '';
  }
  url.hash = '';
  return url.href;
}
