import { readFileSync } from 'node:fs';
import { SKINS } from '@notice-board/stand-in';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { textOf } from '../../src/html/dom';
import { SourceError } from '../../src/sites/errors';
import { hasSharedData, sharedDataPath } from '../support/sharedData';
import { readerOf, sitesForTest } from './support';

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

async function read(url, html) {
  const reader = readerOf({ [url]: html });
  if (/list/i.test(url)) {
    return (await reader.readList(url)).posts;
  }
  const post = await reader.readPost(url);
  return { ...post, body: textOf(post.body) };
}

/** Restyling changes nothing. A page that is cut short reads the same or is refused. */
async function expectToSurviveMutations(url, html) {
  const expected = await read(url, html);
  await fc.assert(
    fc.asyncProperty(
      fc.subarray(RESTYLINGS),
      fc.noBias(fc.nat(1000)),
      async (restylings, share) => {
        const restyled = restylings.reduce(
          (page, restyle) => restyle(page),
          html,
        );
        expect(await read(url, restyled)).toEqual(expected);
        const cut = await read(
          url,
          restyled.slice(0, (restyled.length * share) / 1000),
        ).catch(error => error);
        if (cut instanceof SourceError) {
          expect(cut.reason).toBe('notUnderstood');
        } else {
          expect(cut).toEqual(expected);
        }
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
    const { listUrl } = await sites.findClassBoard(homeUrl);
    const mutate = async url =>
      expectToSurviveMutations(url, await (await fetch(url)).text());
    const posts = await mutate(listUrl);
    expect(posts).toHaveLength(11);
    expect((await mutate(posts[1].url)).attachments).toHaveLength(1);
  },
);

test.skipIf(!hasSharedData)(
  'mutated real pages never give wrong posts',
  async () => {
    const mutate = (page, file) =>
      expectToSurviveMutations(
        `https://real.test/a/na/ntt/selectNtt${page}.do?bbsId=1`,
        readFileSync(sharedDataPath('pages', file), 'utf8'),
      );
    const posts = await mutate('List', 'ntt-list.html');
    expect(posts.map(post => post.pinned)).toEqual([
      ...Array(6).fill(true),
      ...Array(9).fill(false),
    ]);
    expect(await mutate('List', 'ntt-list-daegu.html')).toHaveLength(3);
    expect(await mutate('Info', 'ntt-post.html')).toMatchObject({
      author: '청**',
      attachments: [{ name: expect.stringMatching(/\.hwp$/) }],
    });
  },
);
