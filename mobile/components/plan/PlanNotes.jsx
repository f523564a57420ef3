import { allows, isCoolingMode } from '@hvac-zone-control/core';
import { useState } from 'react';
import { useSystem } from '../../hooks/useSystem';
import { AwayBanner } from '../away/awayBanners';
import { Icon } from '../ui/Icon';
import { Callout } from '../ui/states';
import { Touchable } from '../ui/Touchable';
import { CoolTargetsDialog } from './CoolTargetsDialog';
import { FrostGuardDialog } from './FrostGuardDialog';

const QUESTIONS = [
  {
    text: 'Add cooling targets to the schedules?',
    icon: 'snowflake',
    dialog: (props) => <CoolTargetsDialog {...props} />,
    applies: (system) =>
      allows(system, 'editPlan') &&
      isCoolingMode(system.mode) &&
      system.zones.some((zone) => zone.lacksCoolTargets),
  },
  {
    text: 'Turn on the frost guard?',
    icon: 'snowflake-alert',
    dialog: (props) => <FrostGuardDialog {...props} />,
    applies: (system) =>
      allows(system, 'configure') && system.planOnUnit && !system.frostGuardChosen,
  },
];

const questionOf = ({ system, canControl }) =>
  canControl && !system.away ? QUESTIONS.find(({ applies }) => applies(system)) : null;

/** One line at most, so that the zones stay in view: Away's banner, or else a question. */
export function PlanNotes({ systemId }) {
  const question = useSystem(systemId, questionOf);
  const [opened, setOpened] = useState(null);
  return (
    <>
      <AwayBanner systemId={systemId} />
      {question ? (
        <Touchable label={question.text} onPress={() => setOpened(question)}>
          <Callout icon={question.icon} tone="cooling" text={question.text}>
            <Icon name="chevron-right" />
          </Callout>
        </Touchable>
      ) : null}
      {opened?.dialog({ systemId, onClose: () => setOpened(null) })}
    </>
  );
}
