import { render, screen } from '@testing-library/react-native';
import { readTypedName, withAnswer } from '../domain/readName';
import { NameChoices } from './NameChoices';

test('where a model contradicts the app, each offer says whose it is', () => {
  const reading = withAnswer(
    readTypedName('[Lab] Eun-woo Shin', { current: [], former: [] }),
    { name: 'Shin', method: 'cloud_ai' },
  );
  render(<NameChoices reading={reading} decision={null} />);
  expect(screen.getAllByText(/Use/).map(({ props }) => props.children)).toEqual(
    [
      'Use Eun-woo Shin · this app',
      'Use Shin · cloud AI',
      'Use [Lab] Eun-woo Shin',
    ],
  );
});
