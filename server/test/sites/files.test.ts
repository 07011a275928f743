import { escapeUTF8 } from 'entities';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { textOf } from '../../src/html/dom';
import { link, ORIGIN, readerOf } from './support';

const POST = '/s/na/ntt/selectNttInfo.do?bbsId=2&nttSn=5';
const FACTS =
  '<ul><li><b>작성자</b>김**</li><li><b>등록일</b>2026.03.05</li></ul>';
const SKINS = {
  known: (body, files) =>
    `<div><h3>안내</h3>${FACTS}<div class="bbsV_cont">${body}</div><div class="bbsV_atchmnfl"><dl><dt>첨부파일</dt><dd>${files}</dd></dl></div></div>`,
  table: (body, files) =>
    `<table><tr><th>제목<td>안내<tr><th>작성자<td>김**<th>등록일<td>2026.03.05<tr><td colspan="4">${body}<tr><th>첨부파일</th><td>${files}</table>`,
  cards: (body, files) =>
    `<div><h3>안내</h3>${FACTS}<div><strong>첨부파일</strong>${files}</div><div>${body}</div></div>`,
};

const script = code => `<script>${code}</script>`;
const quoted = (quote, text) =>
  quote + text.replaceAll(quote, `\\${quote}`) + quote;
const UPLOAD = `${ORIGIN}/upload/s/#.hwp`;
const KEYED = `${ORIGIN}/common/nttFileDownload.do?fileKey=#`;
/** Each way to write a file, with the address that it stands for. */
const FORMS = [
  ...['"', "'", '`'].flatMap(quote => [
    [
      UPLOAD,
      (name, key) =>
        script(
          `up.AddUploadedFile(${[key, name, `/upload/s/${key}.hwp`].map(text => quoted(quote, text)).join(', ')}, 15, G_ID);`,
        ),
    ],
    [
      UPLOAD,
      (name, key) =>
        script(
          `up.fileAttachAddTxt(${quoted(quote, name)},"/upload/s/" + "${key}.hwp");`,
        ),
    ],
  ]),
  [
    KEYED,
    (name, key) => link(`javascript:goFileDown('${key}');`, escapeUTF8(name)),
  ],
  [
    KEYED,
    (name, key) =>
      `<a href="#" onclick='goFileDown("${key}"); return false'>${escapeUTF8(name)} (15 KB)</a>`,
  ],
  [
    KEYED,
    (name, key) =>
      `<li><span>${escapeUTF8(name)}</span> <button onclick="goFileDown('${key}')">다운로드</button> ${link(`/viewer?k=${key}`, '미리보기')}</li>`,
  ],
  [UPLOAD, (name, key) => link(`/upload/s/${key}.hwp`, escapeUTF8(name))],
  [
    UPLOAD,
    (name, key) =>
      `${escapeUTF8(name)} ${link(`/upload/s/${key}.hwp`, '<img src="/a.gif" alt="다운로드">')}<br>`,
  ],
  [
    'https://files.office.test/get?id=#',
    (name, key) =>
      link(`https://files.office.test/get?id=${key}`, escapeUTF8(name)),
  ],
];
const fileName = fc
  .array(
    fc.constantFrom(...`가 나,'"\`()[]&+1.`, '보기', '전체', '<b>', ');'),
    { maxLength: 8 },
  )
  .map(parts => `안${parts.join('').replace(/ +/g, ' ')}내.hwp`);

describe.each(Object.keys(SKINS))('in the %s skin', skin => {
  const read = async (files, body = '<p>본문</p>') => {
    const page = `<body>${SKINS[skin](body, files)}<p>${link('#', '목록')}</p><div>${link('/upload/privacy.pdf', '개인정보.pdf')}</div></body>`;
    const post = await readerOf({ [POST]: page }).readPost(ORIGIN + POST);
    return { ...post, body: textOf(post.body) };
  };

  test('any names come back from any form', () =>
    fc.assert(
      fc.asyncProperty(
        fc.uniqueArray(fileName, { maxLength: 3 }),
        fc.constantFrom(...FORMS),
        async (names, [address, write]) => {
          expect(
            await read(names.map((name, at) => write(name, `k${at}`)).join('')),
          ).toMatchObject({
            body: '본문',
            hasUnlistedFiles: false,
            attachments: names.map((name, at) => ({
              name,
              url: address.replace('#', `k${at}`),
            })),
          });
        },
      ),
      { seed: 14, numRuns: 200 },
    ));

  test.each([
    link('javascript:fetchFile(3)', '신청서.hwp'),
    '<ul><li>신청서.hwp (3회)</li></ul>',
    script(`up.AddUploadedFile('1', '신청서.hwp', folder + name);`),
    script(`up.AddUploadedFile('1', '학부모's 신청서.hwp', '/upload/1');`),
    script(`newWidget({ name: '신청서.hwp', id: 3 });`),
    script(`newWidget({ name: 'form_2026.pdf', id: 3 });`),
    script(`for (f of list) up.AddUploadedFile(f.id, f.name, f.path);`),
    script(`up.fileAttachAddTxt(names[i], paths[i]);`),
  ])('a file that is shown as %s is said to be there', async unreadable => {
    for (const others of [[], ['안내.pdf']]) {
      const files = others.map(name => link('/upload/a.pdf', name)).join('');
      expect(await read(files + unreadable)).toMatchObject({
        body: '본문',
        hasUnlistedFiles: true,
        attachments: others.map(name => ({ name })),
      });
    }
  });

  test.each([
    script(`for (f of list) up.AddUploadedFile(f.id, f.name, f.path);`) +
      '첨부파일이 없습니다.',
    script(
      `up.fileAttachAddTxt("", ""); up.accept('.hwp,.pdf', '*.zip', '.pdf');`,
    ),
  ])('the widget %s shows no file', async widget => {
    expect(await read(widget)).toMatchObject({ hasUnlistedFiles: false });
  });

  test('of the links in a body, only those to the school’s own documents are files', async () => {
    const body = [
      link('/upload/a.hwp', '신청서'),
      link('/upload/big.jpg', '<img src="/upload/small.jpg">'),
      link('https://elsewhere.example/b.pdf', '자료.pdf'),
      '보고서.hwp 를 내 주세요',
    ];
    expect(await read('', `<p>${body.join('</p><p>')}</p>`)).toMatchObject({
      body: '신청서 자료.pdf 보고서.hwp 를 내 주세요',
      hasUnlistedFiles: false,
      attachments: [{ name: '신청서.hwp', url: `${ORIGIN}/upload/a.hwp` }],
    });
  });

  test('goFileDown leads where the page’s own script says', async () => {
    const { attachments } = await read(
      script(
        `function goFileDown(key) { location.href = '/comm/nttFileDownload.do?fileKey=' + key; }`,
      ) + link(`javascript:goFileDown('k')`, '안내.hwp'),
    );
    expect(attachments).toEqual([
      { name: '안내.hwp', url: `${ORIGIN}/comm/nttFileDownload.do?fileKey=k` },
    ]);
  });
});

const FILE = link('https://files.office.example/1', '안내.hwp');

test.each([
  [
    'a picture for a label',
    `<div class="a"><img alt="첨부파일">${FILE}</div></div>`,
  ],
  ['a box outside the post’s', `</div><div class="fileBox">${FILE}</div>`],
  ['no label before the buttons', `</div><p>${FILE}</p>${link('#', '목록')}`],
  ['a heading', `</div><h4>첨부파일 목록</h4><ul><li>${FILE}</ul>`],
])('a file under %s is found', async (_name, files) => {
  const page = `<div><h3>안내</h3>${FACTS}<div class="bbsV_cont">본문</div>${files}`;
  expect(
    await readerOf({ [POST]: page }).readPost(ORIGIN + POST),
  ).toMatchObject({
    attachments: [{ name: '안내.hwp' }],
    hasUnlistedFiles: false,
  });
});

test('a label that counts files which are not in the page says that they are there', async () => {
  const page = SKINS.known('', '').replace('첨부파일', '첨부파일 (2)');
  expect(
    await readerOf({ [POST]: page }).readPost(ORIGIN + POST),
  ).toMatchObject({ attachments: [], hasUnlistedFiles: true });
});

test('a nameless box of files, with its changing count, is no part of the body', async () => {
  const page = `<div><h3>안내</h3>${FACTS}<div class="bbsV_cont">본문</div><div>${FILE} (다운로드 3회)</div></div>`;
  const post = await readerOf({ [POST]: page }).readPost(ORIGIN + POST);
  expect(textOf(post.body)).toBe('본문');
  expect(post.attachments).toMatchObject([{ name: '안내.hwp' }]);
});

test('in Seoul a file’s number may have no quotes', async () => {
  const file = script(
    `serverFileObj.name = '안내.hwp'; serverFileObj.atchFileId = 'F1'; serverFileObj.fileSn = 0;`,
  );
  const { attachments } = await readerOf({
    '/7/subMenu.do': '<form><input name="bbsId" value="B2"></form>',
    '/dggb/module/board/selectBoardDetailAjax.do': SKINS.table('본문', file),
  }).readPost(`${ORIGIN}/7/subMenu.do`, { sourcePostId: '5' });
  expect(attachments).toEqual([
    { name: '안내.hwp', url: expect.stringMatching(/atchFileId=F1&fileSn=0$/) },
  ]);
});
