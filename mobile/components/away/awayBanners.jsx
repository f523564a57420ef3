import { HOUR, formatDegrees, isCoolingMode } from '@hvac-zone-control/core';
import { shallowEqual, useSelector } from 'react-redux';
import { isAwayUpcoming } from '../../helpers/awayForm';
import { clockOrDay } from '../../helpers/timeText';
import { useAction } from '../../hooks/useAction';
import { useSystem } from '../../hooks/useSystem';
import { endAway } from '../../store/awayActions';
import { selectConfirmedSystems, selectReadOnly, selectServerNow } from '../../store/selectors';
import { TextButton } from '../ui/buttons';
import { Callout } from '../ui/states';

function Banner({ text, upcoming, systemIds }) {
  const readOnly = useSelector(selectReadOnly);
  const [run, busy] = useAction();
  return (
    <Callout icon="airplane" tone={upcoming ? 'caption' : 'accent'} text={text} busy={busy}>
      <TextButton
        label={upcoming ? 'Cancel Away' : undefined}
        disabled={readOnly || busy}
        onPress={() => run(endAway(systemIds))}
      >
        {upcoming ? 'Cancel' : "I'm back"}
      </TextButton>
    </Callout>
  );
}

function heldTarget({ away, mode, power }) {
  if (!power || mode === 'auto' || mode === 'fan') return null;
  return isCoolingMode(mode) ? away.coolC : away.heatC;
}

function bannerOf({ system, now, tempUnit }) {
  const { away, timeZone } = system;
  if (!away) return null;
  if (isAwayUpcoming(system, now)) {
    return { upcoming: true, text: `Away from ${clockOrDay(away.from, now, timeZone)}` };
  }
  const heldC = heldTarget(system);
  const held = heldC ? ` at ${formatDegrees(heldC, tempUnit)}` : '';
  const end = away.until ? ` until ${clockOrDay(away.until, now, timeZone)}` : ', no return date';
  return { text: `Away${held}${end}` };
}

export function AwayBanner({ systemId }) {
  const banner = useSystem(systemId, bannerOf);
  return banner ? <Banner {...banner} systemIds={[systemId]} /> : null;
}

const selectAwayNow = (state) =>
  selectConfirmedSystems(state).filter(
    (system) => system.away && !isAwayUpcoming(system, selectServerNow(state)),
  );

/** Coming home from a holiday must not heat a cabin that was shut for the winter before it. */
function selectLeftLast(state) {
  const systems = selectAwayNow(state);
  const startOf = ({ away }) => Date.parse(away.from);
  const latest = Math.max(...systems.map(startOf));
  return systems.filter((system) => latest - startOf(system) < HOUR);
}

/** For the list: one return for the systems that were left together last. */
export function AwayAllBanner() {
  const systems = useSelector(selectLeftLast, shallowEqual);
  if (!systems.length) return null;
  const names = systems.map(({ name }) => name);
  const which = names.length > 2 ? `${names.length} systems` : names.join(' and ');
  return <Banner text={`Away: ${which}`} systemIds={systems.map(({ id }) => id)} />;
}
