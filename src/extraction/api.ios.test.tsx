import { fireEvent, screen } from '@testing-library/react-native';
import { TurboModuleRegistry } from 'react-native';
import { launch, tap, type, wait } from '../../test/phoneApp';

const { get } = TurboModuleRegistry;

/** A stand-in for Apple's model that gives this answer after a delay. */
function installModel(text, delayMs) {
  const generateText = jest.fn(
    () =>
      new Promise((answer) =>
        setTimeout(() => answer([{ type: 'text', text }]), delayMs),
      ),
  );
  jest
    .spyOn(TurboModuleRegistry, 'get')
    .mockImplementation((name) =>
      name === 'NativeAppleLLM'
        ? { isAvailable: () => true, generateText }
        : get(name),
    );
  return generateText;
}
const result = () => screen.getByTestId('result');

test("the model's answer names a picked contact", async () => {
  const generateText = installModel('Minji', 100);
  await launch({ names: ['ADA#2 Minji'] });
  await tap('pick-contact');
  await wait(100);
  expect(result()).toHaveTextContent('Club/Minji');
  expect(screen.getByText('on-device AI')).toBeOnTheScreen();
  expect(generateText.mock.calls[0][0].at(-1)).toEqual({
    role: 'user',
    content: 'ADA#2 Minji',
  });
});

test('an answer that cuts a name at its hyphen is only offered', async () => {
  installModel('PARK HA', 100);
  await launch({ names: ['[Lab] PARK HA-EUN'] });
  await tap('pick-contact');
  await wait(100);
  expect(result()).toHaveTextContent('Club/[Lab] PARK HA-EUN');
  expect(screen.getByText('Check this name')).toBeOnTheScreen();
});

test('typed text and Min-ji are never given to the model', async () => {
  const generateText = installModel('Min', 100);
  await launch({ names: ['Min-ji Kim'] });
  type('ADA#2 Minji');
  await tap('pick-contact');
  await wait(100);
  expect(generateText).not.toHaveBeenCalled();
});

test('a late answer replaces no hand edit, in Convert or in a batch', async () => {
  installModel('Minji', 100);
  await launch({ names: ['ADA#2 Minji'] });
  await tap('pick-contact');
  type('Bomi');
  await wait(100);
  expect(result()).toHaveTextContent('Club/Bomi');

  await tap('batch-convert', 'select-all', 'preview');
  fireEvent.changeText(screen.getByTestId('new-name'), 'Club/Chan');
  await wait(100);
  expect(screen.getByTestId('new-name')).toHaveDisplayValue('Club/Chan');
});

test('a batch waits for a silent model three times, with one call at a time', async () => {
  const generateText = installModel('Minji', 60_000);
  await launch({
    names: ['Ara', ...[1, 2, 3, 4, 5, 6].map((year) => `ADA#${year} Minji`)],
  });
  await tap('batch-convert', 'select-all', 'preview');
  await wait(14_999);
  expect(screen.getByTestId('apply')).toBeDisabled();
  await wait(1);
  expect(screen.getByTestId('apply')).toBeEnabled();
  await wait(60_000);
  expect(generateText).toHaveBeenCalledTimes(1);
});
