import { SKINS, typedBody } from '@notice-board/stand-in';
import { describe, expect, test } from 'vitest';
import { textOf } from '../../src/html/dom';
import { sitesForTest } from './support';

const COMBINATIONS = ['usm', 'ntt'].flatMap(platform =>
  SKINS.map(skin => ({ platform, skin })),
);

describe.each(COMBINATIONS)(
  '$platform in the $skin skin',
  ({ platform, skin }) => {
    const setUp = async (classes = { '3학년': ['1반', '2반'] }) => {
      const { sites, province } = await sitesForTest();
      return {
        sites,
        school: province.addSchool({
          name: '시험초등학교',
          type: 'elementary',
          platform,
          skin,
          classes,
        }),
      };
    };

    test('finds both school boards behind a stub page and past the decoys', async () => {
      const { sites, school } = await setUp();
      expect(await sites.findSchoolBoards(school.homepageUrl)).toMatchObject({
        schoolNotice: {
          sourceId: expect.stringContaining(
            String(school.board('공지사항').id),
          ),
        },
        homeLetter: {
          sourceId: expect.stringContaining(
            String(school.board('가정통신문').id),
          ),
        },
      });
    });

    test.each(['utf-8', 'euc-kr'])(
      'reads a class’s notice with its files in %s',
      async encoding => {
        const { sites, school } = await setUp();
        school.encoding = encoding;
        const board = school.board('3학년 2반');
        const pinned = board.post({
          title: '2026.03.02',
          date: '2026-03-01',
          pinned: true,
        });
        const post = board.post({
          title: '<긴급> 똠양꿍 & NEW 메뉴',
          author: '이**',
          body: typedBody('날짜: 2026.06.01\n첨부파일\n받아쓰기 <9회>'),
          files: ['안내 (최종).hwp', 'a.b.pdf'],
        });

        const classes = await sites.listClasses(school.homepageUrl);
        expect(classes).toMatchObject([
          { name: '3학년 1반' },
          { name: '3학년 2반', grade: 3, classNo: 2, schoolYear: 2026 },
        ]);
        const location = await sites.findClassBoard(classes[1].homeUrl);
        const { posts } = await sites.readList(location);
        expect(posts).toMatchObject([
          {
            sourcePostId: String(pinned.id),
            title: '2026.03.02',
            postedAt: '2026-03-01',
            pinned: true,
          },
          {
            sourcePostId: String(post.id),
            title: post.title,
            postedAt: '2026-05-13',
            pinned: false,
          },
        ]);
        const read = await sites.readPost(location, posts[1]);
        expect(read).toMatchObject({
          title: post.title,
          author: '이**',
          postedAt: '2026-05-13',
          attachments: post.files.map(name => ({ name })),
        });
        expect(textOf(read.body)).toBe(
          '날짜: 2026.06.01 첨부파일 받아쓰기 <9회>',
        );
        expect((await fetch(read.attachments[0].url)).status).toBe(200);
      },
    );

    test.each([
      ['', ''],
      ['맨 글', '맨 글'],
      [
        '<table><tr><th>이름</th><th>날짜</th></tr><tr><td>가</td><td>2026.06.01</td></tr></table>',
        '이름 날짜 가 2026.06.01',
      ],
      ['<p>앞</p></div><p>뒤</p>', '앞 뒤'],
      ['<p>1</p>', '1'],
      ['<p>신청서.hwp 를 내 주세요</p>', '신청서.hwp 를 내 주세요'],
    ])('reads the body %j and nothing around it', async (body, text) => {
      const { sites, school } = await setUp();
      const { schoolNotice } = await sites.findSchoolBoards(school.homepageUrl);
      for (const files of [[], ['안내.hwp']]) {
        school.board('공지사항').post({ title: '제목', body, files });
        const { posts } = await sites.readList(schoolNotice);
        expect(
          textOf((await sites.readPost(schoolNotice, posts[0])).body),
        ).toBe(text);
      }
    });

    test('a list keeps its fingerprint while only view counts change', async () => {
      const { sites, school } = await setUp();
      const location = (await sites.findSchoolBoards(school.homepageUrl))
        .schoolNotice;
      const board = school.board('공지사항');
      let { fingerprint } = await sites.readList(location);
      for (const change of [
        () => board.post({ title: '5월 13일 안내' }),
        () => (board.posts[0].title = '5월 14일 안내'),
        () => (board.posts[0].pinned = true),
        () => (board.posts = []),
      ]) {
        expect(await sites.readListIfChanged(location, fingerprint)).toBeNull();
        change();
        ({ fingerprint } = await sites.readListIfChanged(
          location,
          fingerprint,
        ));
      }
    });

    test('a class without a notice board, or for members only, is never guessed', async () => {
      const { sites, school } = await setUp();
      school.classes[0].boards.shift();
      school.classes[1].membersOnly = true;
      const [first, second] = await sites.listClasses(school.homepageUrl);
      await expect(sites.findClassBoard(first.homeUrl)).rejects.toMatchObject({
        reason: 'notUnderstood',
      });
      await expect(sites.findClassBoard(second.homeUrl)).rejects.toMatchObject({
        reason: 'loginNeeded',
      });
    });

    test('tells apart the classes of a special school’s courses', async () => {
      const { sites, school } = await setUp({
        유치원: ['햇살반'],
        초등학교: ['1학년 1반', '3·4학년 복식반'],
        중학교: ['1학년 1반'],
      });
      expect(await sites.listClasses(school.homepageUrl)).toMatchObject([
        { name: '햇살반', grade: null, classNo: null, kindergarten: true },
        {
          name: '초등학교 1학년 1반',
          grade: 1,
          classNo: 1,
          kindergarten: false,
        },
        { name: '초등학교 3·4학년 복식반', grade: null },
        { name: '중학교 1학년 1반', grade: 1, classNo: 1 },
      ]);
    });
  },
);
