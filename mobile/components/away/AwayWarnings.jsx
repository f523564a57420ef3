import { allows } from '@hvac-zone-control/core';
import { shallowEqual, useSelector } from 'react-redux';
import { useAction } from '../../hooks/useAction';
import { setSystem } from '../../store/controlActions';
import { selectCanControl } from '../../store/selectors';
import { editSystem } from '../../store/systemActions';
import { TextButton } from '../ui/buttons';
import { Row } from '../ui/layout';
import { Callout } from '../ui/states';

const modeOffer = (mode) => ({
  label: `Use ${mode}`,
  fits: (system, online) => online && system.supportsModeControl && system.modes.includes(mode),
  action: ({ id }) => setSystem(id, 'mode', mode),
});

// These are judged on the confirmed state, so each stays until its remedy has worked.
const WARNINGS = [
  {
    icon: 'lan-disconnect',
    applies: ({ connection }) => connection === 'offline',
    problem: 'The unit is offline',
    effect: 'it learns of this only when it returns',
    offers: [],
  },
  {
    icon: 'power',
    applies: ({ power }) => !power,
    problem: 'The power is off',
    effect: 'no zone runs, now or at your return',
    offers: [
      {
        label: 'Switch on',
        fits: (_system, online) => online,
        action: ({ id }) => setSystem(id, 'power', true),
      },
    ],
  },
  {
    icon: 'autorenew',
    applies: ({ mode }) => mode === 'auto' || mode === 'fan',
    problem: 'The mode is auto or fan',
    effect: 'Away can hold no temperature',
    offers: ['heat', 'cool'].map(modeOffer),
  },
  {
    icon: 'snowflake-alert',
    applies: ({ frostGuard, planOnUnit }) => !planOnUnit || !frostGuard,
    problem: 'No frost guard is running',
    effect: 'a zone that is off can freeze',
    offers: [
      {
        label: 'Turn it on',
        fits: (system) => system.planOnUnit && allows(system, 'configure'),
        action: ({ id }) => editSystem(id, { frostGuard: true }),
      },
    ],
  },
];

/** What would keep Away from doing as expected in these `systems`, each with its remedy. */
export function AwayWarnings({ systems }) {
  const [run, busy] = useAction();
  const online = useSelector(
    (state) => systems.filter(({ id }) => selectCanControl(state, id)),
    shallowEqual,
  );

  function offerButton({ label, fits, action }, affected) {
    const able = affected.filter((system) => fits(system, online.includes(system)));
    const accept = (dispatch) => Promise.all(able.map((system) => dispatch(action(system))));
    return able.length ? (
      <TextButton key={label} disabled={busy} onPress={() => run(accept)}>
        {label}
      </TextButton>
    ) : null;
  }

  return WARNINGS.map(({ icon, applies, problem, effect, offers }) => {
    const affected = systems.filter(applies);
    const where = systems.length > 1 ? ` at ${affected.map(({ name }) => name).join(', ')}` : '';
    return affected.length ? (
      <Callout key={icon} icon={icon} tone="warning" text={`${problem}${where}, so ${effect}.`}>
        <Row>{offers.map((offer) => offerButton(offer, affected))}</Row>
      </Callout>
    ) : null;
  });
}
