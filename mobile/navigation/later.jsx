import { SCREENS } from './laterScreens';

// A phone has all of the app at hand. The web fetches these screens after its first one.

export const later = (name) => () => SCREENS[name];

export const fetchLater = () => undefined;
