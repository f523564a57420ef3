import { findCities } from '../../helpers/timeZones';

const zonesFor = (typed) => findCities(typed).map(({ timeZone }) => timeZone);

test.each([
  ['Rome', 'Europe/Rome'],
  [' new  YORK ', 'America/New_York'],
  ['Sydney', 'Australia/Sydney'],
  ['london', 'Europe/London'],
  ['São Paulo', 'America/Sao_Paulo'],
  ['zürich', 'Europe/Zurich'],
  ['Mumbai', 'Asia/Kolkata'],
  ['melb', 'Australia/Melbourne'],
  ['Italy', 'Europe/Rome'],
  ['Perth, Australia', 'Australia/Perth'],
  ['america/los_angeles', 'America/Los_Angeles'],
  ['utc', 'UTC'],
])('"%s" finds %s first', (typed, timeZone) => {
  expect(zonesFor(typed)[0]).toBe(timeZone);
});

test.each([
  ['EST', 'America/New_York'],
  ['GMT', 'Europe/London'],
])('%s offers cities such as %s, and no fixed offset', (typed, timeZone) => {
  expect(zonesFor(typed)).toContain(timeZone);
  expect(zonesFor(typed).filter((name) => /^(Etc\/|[^/]+$)/.test(name))).toEqual([]);
});

test.each(['', '  ', 'Atlantis', '(*', '/'])('"%s" finds nothing', (typed) => {
  expect(findCities(typed)).toEqual([]);
});
