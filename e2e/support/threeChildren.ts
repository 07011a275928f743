import { randomUUID } from 'node:crypto';
import { addDays } from '@notice-board/contract';
import { typedBody } from '@notice-board/stand-in';

const TODAY = '2026-05-13';

/** Each stands last in a notice that is titled with its date, as teachers write them. */
export const TO_BRING = {
  민준: '준비물: 리코더, 색연필',
  서연: '준비물: 각도기, 체육복',
  하준: '준비물: 돗자리, 모자',
};
const CLASSES = { 민준: '3학년 2반', 서연: '5학년 1반', 하준: '꽃잎반' };
const OPENINGS = {
  민준: '1. 수학익힘 52~53쪽 풀어 오기\n2. 받아쓰기 7급 두 번 써 보기\n3. 횡단보도에서는 좌우를 살피고 건너기',
  서연: '1. 사회 조사 학습지 마무리하기\n2. 독서 기록장 한 편 쓰기',
  하준: '내일은 유치원 뒷산으로 숲 놀이를 갑니다.\n긴 바지와 운동화를 신겨 보내 주세요.',
};

/** Saves a child who also follows these kinds of school-wide boards. */
export async function addWithBoards(phone, label, school, className, kinds) {
  // A kindergarten's id is made by the import.
  const [{ id }] = (
    await phone.call('GET', `/schools?q=${school.name}&type=${school.type}`)
  ).body.items;
  const { body } = await phone.call('GET', `/schools/${id}/boards`);
  await phone.call('POST', '/students', {
    id: randomUUID(),
    label,
    schoolId: id,
    classId: await phone.classId(id, className),
    extraBoardIds: body.items.flatMap(({ id, kind }) =>
      kinds.includes(kind) ? id : [],
    ),
  });
}

/** Two siblings at one school and one at a kindergarten, each with home letters: 16 unread notices in all. */
export async function addThreeChildren({ page, app, server }) {
  const { elementary, kindergarten } = server.province.schools;
  const letters = kindergarten.board('가정통신문');
  letters.posts = letters.posts.filter(({ date }) => date < addDays(TODAY, -3));
  for (const [label, className] of Object.entries(CLASSES)) {
    const school = label === '하준' ? kindergarten : elementary;
    school.board(className).post({
      title: '5월 13일 수요일',
      body: typedBody(
        `5월 13일 수요일\n${OPENINGS[label]}\n${TO_BRING[label]}`,
      ),
    });
    await addWithBoards(app.phone, label, school, className, ['homeLetter']);
  }
  await server.runJobs();
  await page.reload();
}
