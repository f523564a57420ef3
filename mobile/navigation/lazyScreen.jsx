import { SCREENS } from './lazyScreens';

// A phone has all of the app at hand. The web fetches these screens after its first one.

export const lazyScreen = (name) => () => SCREENS[name];

export const fetchLazyScreens = () => undefined;
