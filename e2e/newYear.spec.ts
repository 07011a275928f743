import { expect, test } from './support/fixtures';
import { button, childCard, openOn, visibleText } from './support/steps';
import { addWithBoards } from './support/threeChildren';

async function pickAndSave(page, prompt, className) {
  await button(page, prompt).click();
  await page.getByRole('radio', { name: className, exact: true }).click();
  await button(page, 'Save').click();
}

test('in March the card waits for the new classes, then suggests the next grade and keeps the child', async ({
  page,
  app,
  server,
}) => {
  await app.addChild();
  const [{ id }] = await app.students();
  await openOn('2027-03-02', { page, server });
  await expect(
    visibleText(page, 'The new classes are not open yet'),
  ).toBeVisible();
  await expect(button(page, /^Pick a grade/)).toHaveCount(0);

  server.province.schools.elementary.openSchoolYear(2027);
  await openOn('2027-03-05', { page, server });
  await pickAndSave(page, 'Pick a grade 4 class', '4학년 1반');
  await expect(childCard(page, '민준')).toContainText('4학년 1반');
  await expect(visibleText(page, /new school year|not open yet/)).toHaveCount(
    0,
  );
  expect(await app.students()).toMatchObject([{ id, schoolYear: 2027 }]);
});

test('a kindergarten child with no class is asked about school once in each new year', async ({
  page,
  app,
  server,
}) => {
  const { kindergarten } = server.province.schools;
  await addWithBoards(app.phone, '하준', kindergarten, '꽃잎반', [
    'homeLetter',
  ]);
  const [{ id, label, schoolId }] = await app.students();
  await app.phone.call('PUT', `/students/${id}`, { label, schoolId });
  expect(await app.students()).toMatchObject([{ classId: null }]);
  const prompt = button(page, 'Pick an elementary school');
  const opensWith = async (date, prompts) => {
    await openOn(date, { page, server });
    await expect(childCard(page, '하준')).toBeVisible();
    await expect(prompt).toHaveCount(prompts);
  };
  await opensWith('2027-02-27', 0);
  await opensWith('2027-05-03', 1);
  await button(page, 'Close: A new school year has begun').click();
  await expect(prompt).toHaveCount(0);
  await opensWith('2028-01-10', 0);
  await opensWith('2028-03-02', 1);
});

test('in March each kind of school leads to its next step, and the prompt clears where class links name no year', async ({
  page,
  app,
  server,
}) => {
  const { elementary, nttElementary, kindergarten, special } =
    server.province.schools;
  nttElementary.reusesClassAddresses = true;
  for (const [label, school, className] of [
    ['첫째', special, '중학교 1학년 1반'],
    ['둘째', elementary, '6학년 1반'],
    ['셋째', nttElementary, '3학년 1반'],
    ['넷째', kindergarten, '꽃잎반'],
  ]) {
    await addWithBoards(app.phone, label, school, className, []);
    school.openSchoolYear(2027);
  }
  await openOn('2027-03-02', { page, server });

  await pickAndSave(page, 'Pick a 중학교 grade 2 class', '중학교 2학년 1반');
  await pickAndSave(page, 'Pick a grade 4 class', '4학년 2반');
  await expect(childCard(page, '셋째')).toContainText('4학년 2반');
  await expect(button(page, /^Pick .*grade/)).toHaveCount(0);

  const dialog = page.getByRole('dialog');
  await button(page, 'Pick a middle school').click();
  await dialog.getByRole('textbox').fill('누리');
  await expect(button(dialog, /^누리/)).toHaveText([/^누리중학교/]);
  await button(dialog, /^누리/).click();
  await button(page, 'Save').click();
  await expect(childCard(page, '둘째')).toContainText('누리중학교');
  await button(page, 'Pick an elementary school').click();
  await dialog.getByRole('textbox').fill('누리');
  await expect(button(dialog, /^누리/)).toHaveText([/^누리초등학교/]);
});
