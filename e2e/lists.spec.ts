import { expect, test } from '@playwright/test';
import { clipboard, open, person, press, stored, tap } from './app';

async function paste(page, text) {
  await page.evaluate((copied) => navigator.clipboard.writeText(copied), text);
  await page.getByTestId('name-field').focus();
  await page.keyboard.press('ControlOrMeta+A');
  await page.keyboard.press('ControlOrMeta+V');
}
const book = async (page) => (await stored(page, 'sampleContacts')).contacts;

test.describe('the start of term', () => {
  test.use({ locale: 'en-KR' });

  test('30 pasted lines become contacts once, and Undo gives the same book back', async ({
    page,
  }) => {
    const members = [...'김이박최정'].flatMap((family) =>
      ['민지', '서연', '도윤', '하준', '예린', '시우'].map(
        (given) => family + given,
      ),
    );
    const contacts = Array.from({ length: 600 }, (_, index) =>
      index < 5
        ? person(members[index].slice(1), {
            id: `${index}`,
            familyName: members[index][0],
            phone: `+82 10 2345 ${6700 + index}`,
          })
        : person(`Person ${index}`, { phone: `010-9876-${1000 + index}` }),
    );
    await open(page, { contacts });
    await paste(
      page,
      members
        .map((name, index) => `${index + 1}. ${name} 010-2345-${6700 + index}`)
        .join('\n'),
    );
    await tap(page, 'add-to-contacts', 'apply');
    await expect(page.getByText('25 added, 5 renamed, 0 failed')).toBeVisible();
    const after = await book(page);
    expect(
      after
        .map(({ givenName }) => givenName)
        .filter((name) => name.startsWith('Club/')),
    ).toEqual(members.map((name) => `Club/${name}`));
    expect(JSON.stringify(await stored(page, 'history'))).not.toContain(
      '010-2345',
    );

    await press(page, 'Done');
    await expect(page.getByTestId('name-field')).toHaveValue('');

    await page.reload();
    await tap(page, 'tab-history', 'undo-rename', 'confirm');
    await expect.poll(() => book(page)).toEqual(contacts);
  });
});

test('a list is edited in a tall field, which takes Return and lets a tap land on Copy', async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await open(page);
  const field = page.getByTestId('name-field');
  const height = async () => (await field.boundingBox()).height;
  const short = await height();
  await paste(page, '김민지\n박서준');
  await page.keyboard.press('Enter');
  await page.keyboard.type('이하린');
  expect(await height()).toBeGreaterThan(3 * short);
  await page.getByTestId('copy').click({ delay: 100 });
  await expect
    .poll(() => clipboard(page))
    .toBe('Club/김민지\nClub/박서준\nClub/이하린');
  await press(page, 'Collapse');
  expect(await height()).toBe(short);
});
