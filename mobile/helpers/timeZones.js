// A table, as Hermes has no `Intl.supportedValuesOf`, and that knows few cities anyway.
import ZONES from '@vvo/tzdb/raw-time-zones.json';
import { cityOf } from './timeText';

const MOST_FOUND = 30;
const UTC = { city: 'UTC', region: 'No daylight saving', timeZone: 'UTC', aliases: [] };

// Names such as EST and Etc/GMT+5 are fixed offsets, which are an hour out all summer.
const NAMES_A_CITY =
  /^(Africa|America|Antarctica|Arctic|Asia|Atlantic|Australia|Europe|Indian|Pacific)\//;

/** Lower-case words without accents, each after a space, so that `includes` finds their beginnings. */
const searchable = (text) =>
  ` ${text}`
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .replace(/[\s/_,.-]+/g, ' ')
    .toLowerCase()
    .trimEnd();

function citiesOf(zone) {
  const own = [zone.name, ...zone.group].filter((name) => NAMES_A_CITY.test(name));
  const cities = [
    ...own.map((timeZone) => ({ city: cityOf(timeZone), timeZone })),
    ...zone.mainCities.filter(Boolean).map((city) => ({ city, timeZone: zone.name })),
  ];
  const names = cities.map(({ city }) => searchable(city).replace(/ city$/, ''));
  const region = `${zone.countryName} · ${zone.alternativeName}`;
  const aliases = [zone.abbreviation, zone.dstAbbreviation];
  return cities
    .filter((_city, position) => names.indexOf(names[position]) === position)
    .map((city) => ({ ...city, region, aliases, isMain: city.city === cityOf(zone.name) }));
}

let index;

const buildIndex = () =>
  [UTC, ...ZONES.flatMap(citiesOf)].map(({ aliases, isMain, ...choice }) => ({
    choice,
    isMain,
    name: searchable(choice.city),
    words: searchable([choice.city, choice.region, choice.timeZone, ...aliases].join(' ')),
  }));

/** `{city, region, timeZone}` for each city that fits what was typed, the likeliest first. */
export function findCities(typed) {
  const query = searchable(typed);
  if (!query) return [];
  index ??= buildIndex();
  const wanted = query.match(/ \S+/g);
  function rankOf({ name, words, isMain }) {
    const fits = [name === query, name.startsWith(query), `${words} `.includes(`${query} `), true];
    // Of two Sydneys, the one that gives a time zone its name comes first.
    return fits.indexOf(true) + (isMain ? 0 : 0.5);
  }
  return index
    .filter(({ words }) => wanted.every((word) => words.includes(word)))
    .sort((a, b) => rankOf(a) - rankOf(b))
    .slice(0, MOST_FOUND)
    .map(({ choice }) => choice);
}
