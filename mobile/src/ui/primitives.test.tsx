import { act, render } from '@testing-library/react-native';
import FlashMessage from 'react-native-flash-message';
import { fireEvent, openApp, screen, tap } from '@/testing';
import { pressSpring, SHEET_EXIT_MS } from '@/theme';
import { fieldBox } from './form/Input';
import { HEADER_HEIGHT } from './Screen';
import { Touchable } from './Touchable';

// eslint-disable-next-line @typescript-eslint/no-require-imports -- a spy needs the module itself
const reanimated = require('react-native-reanimated');
afterEach(() => jest.restoreAllMocks());

test.each([
  [false, 0.97],
  [true, 1],
])('with reduced motion %s, a press springs to %d', (reduced, scale) => {
  jest.spyOn(reanimated, 'useReducedMotion').mockReturnValue(reduced);
  const spring = jest.spyOn(reanimated, 'withSpring');
  render(<Touchable />);
  fireEvent(screen.getByRole('button'), 'pressIn');
  expect(spring).toHaveBeenLastCalledWith(scale, pressSpring);
});

test('a choice holds at once, and its sheet stays until it has slid away', async () => {
  const app = await openApp('/');
  await tap(/^Category/);
  await tap('Fruit', 'radio');
  expect(app.callsTo('browseListings').at(-1).query).toMatchObject({ categoryId: 'fruit' });
  expect(screen.getByRole('radio', { name: 'Fruit' })).toBeOnTheScreen();
  await act(async () => jest.advanceTimersByTime(SHEET_EXIT_MS));
  expect(screen.queryByRole('radio', { name: 'Fruit' })).toBeNull();
});

test("neither a notice nor the rail's fade takes the taps meant for a control", async () => {
  await openApp('/');
  expect(screen.UNSAFE_getByType(FlashMessage).props.position.top).toBeGreaterThanOrEqual(HEADER_HEIGHT);
  expect(screen.getByTestId('rail-fade', { includeHiddenElements: true })).toHaveStyle({
    pointerEvents: 'none',
  });
});

test('a field in error stays red while it has the focus', () => {
  expect(fieldBox('Too short', true)).toContain('border-danger-ink');
});
