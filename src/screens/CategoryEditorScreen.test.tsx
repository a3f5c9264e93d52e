import { fireEvent, screen } from '@testing-library/react-native';
import { ko } from '@/strings/ko';
import { category, WORK } from '../../e2e/app';
import { launch, stored, tap, wait } from '../../test/phoneApp';

const AsyncStorage = jest.requireMock(
  '@react-native-async-storage/async-storage',
);
const field = (name) => screen.getByTestId(`category-${name}`);
const fill = (name, text) => fireEvent.changeText(field(name), text);
const saved = () => stored('categories').categories;

async function openNew() {
  await launch();
  await tap('tab-categories', 'new-category');
}

test('a name is all that a new category needs, and it becomes the selected chip', async () => {
  await openNew();
  expect(field('name')).toHaveProp('autoFocus', true);
  fill('name', 'U10 Soccer');
  expect(screen.getByText('U10 Soccer/Minji Kim')).toBeOnTheScreen();
  await tap('category-save');
  expect(screen.getAllByTestId('category-row')).toHaveLength(3);
  expect(saved()[2]).toMatchObject({
    id: stored('settings').lastCategoryId,
    template: 'U10 Soccer/{name}',
  });
});

test('the template follows the name until it is edited, and again once a shape is tapped', async () => {
  await openNew();
  fill('name', 'Band');
  fill('template', '🎸{name}');
  fill('name', 'Band 27');
  expect(field('template')).toHaveDisplayValue('🎸{name}');
  fireEvent.press(screen.getByText('{name} (Group)'));
  fill('name', 'Band 28');
  expect(field('template')).toHaveDisplayValue('{name} (Band 28)');
});

test.each([
  ['Bnad/{name}', 'Band/{name}'],
  ['{name} (Bnad)', '{name} (Band)'],
  ['Bnad {name}', 'Band {name}'],
  ['Bnad 27/{name}', 'Bnad 27/{name}'],
  ['🎸{name}', '🎸{name}'],
])(
  'correcting the name Bnad turns %s into %s, and selects no chip',
  async (before, template) => {
    await launch({
      documents: {
        categories: { categories: [category('Bnad', before), WORK] },
        settings: { lastCategoryId: 'Work' },
      },
    });
    await tap('tab-categories', 'category-row');
    fill('name', '');
    fill('name', 'Band');
    await tap('category-save');
    expect(saved()[0]).toMatchObject({ name: 'Band', template });
    expect(stored('settings').lastCategoryId).toBe('Work');
  },
);

test('other braces stay as text, and the field says so', async () => {
  await openNew();
  fill('template', '{ 이름 } 선배');
  expect(screen.queryByText(/stays as text/)).toBeNull();
  fill('template', '{학번} {이름}');
  expect(screen.getByText(/^\{학번\} stays as text/)).toBeOnTheScreen();
  expect(screen.getByText('{학번} Minji Kim')).toBeOnTheScreen();
});

test.each([
  ['Club/Minji Kim', 'Band/{name}'],
  ['Minji Kim (Work)', '{name} (Band)'],
  ['SNU 27_Minji Kim', 'Band_{name}'],
])('the welcome example %s opens its shape', async (example, template) => {
  await launch({ documents: { categories: { categories: [] } } });
  await tap(example);
  fill('name', 'Band');
  expect(field('template')).toHaveDisplayValue(template);
});

test.each([
  ['template', 'Band/', 'Add {name} to see a sample', /needs one/],
  ['template', '{name}/{name}', 'Keep just one {name}', /needs one/],
  ['template', '{name} ', 'Add a label beside {name}', /needs a label/],
  ['template', 'A\nB/{name}', 'Take out the line break', /have line breaks/],
  ['name', '{name}', 'Add a label beside {name}', /needs a label/],
  ['name', 'Long '.repeat(12), 'Too long for a sample', /at most 60/],
])(
  'the %s %j is explained, and not saved',
  async (name, text, sample, error) => {
    await openNew();
    fill('name', 'Band');
    fill(name, text);
    expect(screen.getByText(sample)).toBeOnTheScreen();
    await tap('category-save');
    expect(screen.getByText(error)).toBeOnTheScreen();
    expect(saved()).toHaveLength(2);
  },
);

test('a slow save keeps the editor open, and a second tap makes no second category', async () => {
  await openNew();
  const { setItem } = AsyncStorage;
  jest
    .spyOn(AsyncStorage, 'setItem')
    .mockImplementationOnce(async (...entry) => {
      await new Promise((written) => setTimeout(written, 1000));
      return setItem(...entry);
    });
  fill('name', 'Band');
  await tap('category-save', 'category-save');
  expect(screen.queryByText('Another category has this name')).toBeNull();
  await wait(1000);
  expect(screen.queryByTestId('category-save')).toBeNull();
  expect(saved()).toHaveLength(3);
});

test('a category that cannot be stored is still there to use', async () => {
  await openNew();
  jest.spyOn(AsyncStorage, 'setItem').mockRejectedValueOnce(new Error('Full'));
  fill('name', 'Band');
  await tap('category-save');
  expect(screen.getAllByTestId('category-row')).toHaveLength(3);
});

test('Korean says {이름}, and has another word for the category’s name', () => {
  expect(JSON.stringify(ko.editor)).not.toContain('{name}');
  expect(ko.editor.name).not.toContain('이름');
});

test('Korean has the shape with only a space', () => {
  const shapes = ko.editor.shapes.map(({ around }) => around('모임'));
  expect(shapes).toContain('모임 {이름}');
});
