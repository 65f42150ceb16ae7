import { fireEvent, render, screen } from '@testing-library/react-native';
import { Touchable } from './Touchable';
import { SingleTaps } from './singleTaps';

type Tap = [name: string, timestamp: number, pageY?: number];

function actedOn(...taps: Tap[]) {
  const acted: string[] = [];
  const controls = { restore: undefined, erase: undefined, previous: 'months', next: 'months' };
  render(
    <SingleTaps>
      {Object.entries(controls).map(([name, series]) => (
        <Touchable key={name} aria-label={name} series={series} onPress={() => acted.push(name)} />
      ))}
    </SingleTaps>,
  );
  for (const [name, timestamp, pageY = 0] of taps) {
    const control = screen.getByLabelText(name);
    fireEvent(control, 'touchStart', { nativeEvent: { pageX: 0, pageY, timestamp } });
    fireEvent.press(control);
  }
  return acted.join(' ');
}

test.each<[string, Tap[], string]>([
  [
    'a double tap acts once',
    [
      ['restore', 0],
      ['restore', 200, 6],
    ],
    'restore',
  ],
  [
    'what moved under the finger is spared',
    [
      ['restore', 0],
      ['erase', 200],
    ],
    'restore',
  ],
  [
    'a quick tap on the next row counts',
    [
      ['restore', 0],
      ['erase', 100, 44],
    ],
    'restore erase',
  ],
  [
    'steady tapping is never shut out',
    [
      ['restore', 0],
      ['restore', 300],
      ['restore', 600],
    ],
    'restore restore',
  ],
  [
    'taps within a series all count',
    [
      ['previous', 0],
      ['next', 150],
      ['next', 300],
    ],
    'previous next next',
  ],
  [
    'a series is not entered by a double tap',
    [
      ['restore', 0],
      ['previous', 150],
    ],
    'restore',
  ],
])('%s', (_, taps, acted) => {
  expect(actedOn(...taps)).toBe(acted);
});
