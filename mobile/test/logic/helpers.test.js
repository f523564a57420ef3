import { serverField } from '../../helpers/serverField';
import { age, timeLeft } from '../../helpers/spanText';
import { dayAndClock } from '../../helpers/timeText';

test.each([
  [' 192.168.1.5:8080 ', 'http://192.168.1.5:8080'],
  ['Home.Example.com', 'https://home.example.com'],
  ['https://home.example.com/app/systems', 'https://home.example.com'],
  ['HTTP://pi.local:8080/', 'http://pi.local:8080'],
])('the server address %j is read as %s', (typed, address) => {
  expect(serverField.validateSync(typed)).toBe(address);
});

test.each([
  ['http://home.example.com', 'Use https'],
  ['ftp://pi.local', 'Enter the server'],
  ['', 'Enter the server'],
])('the server address %j is refused', (typed, message) => {
  expect(() => serverField.validateSync(typed)).toThrow(message);
});

test('times are told on the home’s clock, and as spans', () => {
  const now = Date.parse('2027-01-11T23:30:00Z');
  expect(dayAndClock('2027-01-12T07:00:00+01:00', now)).toBe('today 07:00');
  expect(age('2027-01-11T23:25:00Z', now)).toBe('5 min ago');
  expect(timeLeft('2027-01-12T00:00:00Z', now)).toBe('30 min left');
});
