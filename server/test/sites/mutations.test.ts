import { SKINS } from '@notice-board/stand-in';
import { attempt } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { textOf } from '../../src/html/dom';
import { readListPage } from '../../src/sites/pages/list';
import { parsePage } from '../../src/sites/pages/page';
import { readPostPage } from '../../src/sites/pages/post';
import { locationAt, PLATFORMS } from '../../src/sites/platforms';
import { hasSharedData } from '../support/sharedData';
import { ORIGIN, REAL_PAGES, realPage, sitesForTest } from './support';

const RESTYLINGS = [
  html => html.replace(/ class="[^"]*"/g, ''),
  html => html.replace(/ class="/g, ' class="x'),
  html =>
    html
      .replace(/(<t[dh]\b[^>]*>)/g, '$1<div>')
      .replace(/(<\/t[dh]>)/g, '</div>$1'),
  html => html.replace(/<a /g, '<span><a ').replace(/<\/a>/g, '</a></span>'),
  html =>
    html
      .replace(/<(table|ul)\b/g, '<section><div><$1')
      .replace(/<\/(table|ul)>/g, '</$1></div></section>'),
  html =>
    html.replace(
      /<(\/?)(table|tr|td|th|div|li|a)\b/g,
      (_all, slash, name) => `<${slash}${name.toUpperCase()}`,
    ),
];

function read(url, html) {
  const page = parsePage({
    url,
    bytes: Buffer.from(html),
    contentType: 'text/html; charset=utf-8',
  });
  const platform = PLATFORMS[locationAt(url).platform];
  if (!platform.isPost(page.url)) {
    return readListPage(page, platform, 0);
  }
  const post = readPostPage(page, platform, 0);
  return { ...post, body: textOf(post.body) };
}

/** Restyling changes nothing. A page that is cut short reads the same or is refused. */
function expectToSurviveMutations(url, html) {
  const expected = read(url, html);
  fc.assert(
    fc.property(
      fc.subarray(RESTYLINGS),
      fc.noBias(fc.integer({ min: 1, max: 1000 })),
      (restylings, share) => {
        const restyled = restylings.reduce(
          (page, restyle) => restyle(page),
          html,
        );
        expect(read(url, restyled)).toEqual(expected);
        const [refusal, cut] = attempt(() =>
          read(url, restyled.slice(0, (restyled.length * share) / 1000)),
        );
        expect(cut ?? refusal.reason).toEqual(
          cut ? expected : expect.stringMatching(/notUnderstood|siteDown/),
        );
      },
    ),
    { seed: 8, numRuns: 150 },
  );
  return expected;
}

test.each(
  ['usm', 'ntt'].flatMap(platform => SKINS.map(skin => [platform, skin])),
)(
  'mutated %s pages in the %s skin never give wrong posts',
  async (platform, skin) => {
    const { sites, province } = await sitesForTest();
    const school = province.addSchool(
      {
        name: '시험초등학교',
        type: 'elementary',
        platform,
        skin,
        classes: { '1학년': ['1반'] },
      },
      12,
    );
    school.classes[0].boards[0].posts[11].pinned = true;
    const [{ homeUrl }] = await sites.listClasses(school.homepageUrl);
    const { locator: listUrl } = await sites.findClassBoard(homeUrl);
    const mutate = async url =>
      expectToSurviveMutations(url, await (await fetch(url)).text());
    const posts = await mutate(listUrl);
    expect(posts).toHaveLength(11);
    expect((await mutate(posts[1].url)).attachments).toHaveLength(1);
  },
);

test.skipIf(!hasSharedData).each(Object.entries(REAL_PAGES))(
  'the captured %s, mutated, never gives wrong posts',
  (file, path) => {
    expect(expectToSurviveMutations(ORIGIN + path, realPage(file))).not.toEqual(
      [],
    );
  },
);
