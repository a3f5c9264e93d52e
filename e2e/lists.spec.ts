import { expect, test } from '@playwright/test';
import cases from '../test/cases/lists.json';
import { clipboard, open, person, press, stored, tap } from './app';
import { changeBook } from './mishaps';

async function paste(page, text) {
  await page.evaluate((copied) => navigator.clipboard.writeText(copied), text);
  await page.getByTestId('name-field').focus();
  await page.keyboard.press('ControlOrMeta+A');
  await page.keyboard.press('ControlOrMeta+V');
}
const book = async (page) => (await stored(page, 'sampleContacts')).contacts;

for (const region of ['KR', 'US']) {
  test.describe(region, () => {
    test.use({ locale: `en-${region}` });
    const lists = cases.filter((list) => list.region === region);

    test('every list is pasted, and Return copies its people', async ({
      page,
    }) => {
      await open(page);
      for (const { why, text, people } of lists) {
        await paste(page, text);
        await page.keyboard.press('Enter');
        await expect
          .poll(() => clipboard(page), why)
          .toBe(people.map(([name]) => `Club/${name}`).join('\n'));
      }
    });

    test('every list with numbers is added with its names and numbers', async ({
      page,
    }) => {
      test.slow();
      await open(page, { contacts: [] });
      for (const { why, text, people } of lists.filter(
        (list) => list.people[0][1],
      )) {
        await changeBook(page, { contacts: [] });
        await paste(page, text);
        await tap(page, 'add-to-contacts', 'apply');
        await press(page, 'Done');
        expect(
          (await book(page)).map(({ givenName, phone }) => [
            givenName,
            phone.replace(/\D/g, ''),
          ]),
          why,
        ).toEqual(people.map(([name, digits]) => [`Club/${name}`, digits]));
      }
    });
  });
}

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
    await tap(page, 'add-to-contacts');
    await expect(page.getByText('30 left out')).toBeVisible();
    await expect(page.getByTestId('apply')).toBeDisabled();

    await page.reload();
    await tap(page, 'tab-history', 'undo-rename', 'confirm');
    await expect.poll(() => book(page)).toEqual(contacts);
  });
});

test('Copy stays where it is, whatever the field holds', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await open(page);
  const place = () => page.getByTestId('copy').boundingBox();
  const atFirst = await place();
  for (const text of [
    'Ara',
    '1. 경영22 박서준 선배 +82 10-2345-6701',
    '김민지\n'.repeat(200),
  ]) {
    await paste(page, text);
    await expect(page.getByTestId('copy')).toBeEnabled();
    expect(await place()).toEqual(atFirst);
  }
});
