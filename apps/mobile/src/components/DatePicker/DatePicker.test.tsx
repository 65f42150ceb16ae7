import { fireEvent, screen } from '@testing-library/react-native';
import { openTestApp } from '@/testing/openTestApp';
import { DatePicker } from './DatePicker';
import { monthFrom, weeksAround } from './months';

jest.mock('expo-localization', () => ({
  getLocales: () => [],
  getCalendars: () => [{ firstWeekday: 2 }],
}));

test('a month is laid out from the first day of the week, over the end of a year', () => {
  expect(monthFrom('2027-01-31', -1)).toBe('2026-12-01');
  expect(weeksAround('2026-11-01', 0)[0]![0]).toBe('2026-11-01');
  expect(weeksAround('2026-11-01', 1)[0]![0]).toBe('2026-10-26');
});

test('it speaks the interface language, and refuses days before the earliest', async () => {
  const { render, workspace } = await openTestApp({}, 'pt');
  const [onPick, onClose] = [jest.fn(), jest.fn()];
  render(<DatePicker title="Data" value="2028-01-20" min="2028-01-15" {...{ onPick, onClose }} />);

  expect(screen.getByLabelText(/ 14 de janeiro de 2028/)).toBeDisabled();
  fireEvent.press(screen.getByLabelText('Próximo mês'));
  expect(screen.getByText('Fevereiro de 2028')).toBeOnTheScreen();
  fireEvent.press(screen.getByLabelText('terça-feira, 29 de fevereiro de 2028'));

  expect(onPick).toHaveBeenCalledWith('2028-02-29');
  expect(onClose).toHaveBeenCalled();
  await workspace.close();
});
