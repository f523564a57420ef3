import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { LoadFailed, Loading } from '../components/ui/states';
import { selectIsDemo, selectReadOnly } from '../store/selectors';

let screens = null;

/** Fetches the script of the lazy screens. Resolves to whether it has come. */
export async function fetchLazyScreens() {
  screens ??= (await import('./lazyScreens').catch(() => null))?.SCREENS;
  return Boolean(screens);
}

function Awaited({ onCome }) {
  const serverAnswers = useSelector((state) => !selectReadOnly(state) && !selectIsDemo(state));
  const [failed, setFailed] = useState(false);

  useEffect(() => {
    fetchLazyScreens().then((came) => (came ? onCome(screens) : setFailed(true)));
  }, [onCome, serverAnswers]);

  // A server that answers but lacks the script was upgraded, and only a new page knows its name.
  async function retry() {
    if (await fetchLazyScreens()) onCome(screens);
    else if (serverAnswers) window.location.reload();
  }

  if (!failed) return <Loading />;
  return <LoadFailed what="this screen" note="Check your connection." onRetry={retry} />;
}

// Not React's `lazy`, which holds a screen back for 300 ms even if its script is there already.
function LazyScreen({ name, ...props }) {
  const [loaded, setLoaded] = useState(screens);
  const Screen = loaded?.[name];
  return Screen ? <Screen {...props} /> : <Awaited onCome={setLoaded} />;
}

const components = {};

/** A navigator's `getComponent` for one of the lazy screens. */
export const lazyScreen = (name) => () =>
  (components[name] ??= (props) => <LazyScreen name={name} {...props} />);
