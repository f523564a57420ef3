import { shallowEqual, useSelector } from 'react-redux';
import { SEVERITY_LOOKS, worstOf } from '../../helpers/alarmText';
import { selectConnection, selectSystemIds } from '../../store/selectors';
import { Chip } from '../ui/buttons';
import { SideScroll } from '../ui/Tabs';

const WORST_FIRST = {
  fault: SEVERITY_LOOKS.fault,
  offline: { icon: 'lan-disconnect', tone: 'caption', name: 'Offline' },
  warning: SEVERITY_LOOKS.warning,
};

function troubleOf(state, systemId) {
  const severity = worstOf(state.systems.byId[systemId].alarms)?.severity;
  const offline = selectConnection(state, systemId) === 'offline';
  return offline && severity !== 'fault' ? 'offline' : severity;
}

function TroubleChip({ systemId, look, onOpen }) {
  const name = useSelector((state) => state.systems.byId[systemId]?.name);
  return (
    <Chip
      label={`${look.name} at ${name}`}
      icon={look.icon}
      iconTone={look.tone}
      onPress={() => onOpen(systemId)}
    >
      {name}
    </Chip>
  );
}

/** The systems in trouble, worst first. The cards keep their order, so none moves under a thumb. */
export function NeedingAttention({ onOpen }) {
  const ids = useSelector(selectSystemIds);
  const troubles = useSelector(
    (state) => selectSystemIds(state).map((id) => troubleOf(state, id)),
    shallowEqual,
  );
  if (!troubles.some(Boolean)) return null;
  return (
    <SideScroll>
      {Object.entries(WORST_FIRST).flatMap(([trouble, look]) =>
        ids
          .filter((_id, position) => troubles[position] === trouble)
          .map((id) => <TroubleChip key={id} systemId={id} look={look} onOpen={onOpen} />),
      )}
    </SideScroll>
  );
}
