import { airShares, meanOutput } from '@hvac-zone-control/core';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { usePalette } from '../../hooks/usePalette';
import { useZone } from '../../hooks/useSystem';
import { changeZone } from '../../store/controlActions';
import { space } from '../../theme';
import { Card, Fill, Row, Rule } from '../ui/layout';
import { AppText } from '../ui/AppText';
import { OutletFigures } from './OutletFigures';
import { OutletSlider } from './OutletSlider';

function positionNote({ positionPct, outputPct, adjustable, pending }, view) {
  if (!adjustable) return 'set by the controller';
  if (!view.live || positionPct === null || pending?.outputPct) return null;
  if (view.spill) return `held at ${positionPct}% for duct protection`;
  if (positionPct === outputPct) return null;
  if (view.stuck) return `stuck at ${positionPct}%`;
  return positionPct === 0 && !view.served ? 'shut for now' : `moving, at ${positionPct}%`;
}

const isShutForNow = ({ demand, spill, outlets }) =>
  !demand &&
  !spill &&
  outlets.some(({ positionPct, outputPct }) => positionPct === 0 && outputPct > 0);

function shareNoteOf(zone, share) {
  if (!zone.on && !zone.spill) return 'Zone is off';
  if (share === 0) return 'Gets no air';
  return isShutForNow(zone) ? `About ${share}% when open` : `About ${share}% of the air`;
}

function shareOf(system, zone) {
  if (!system.power) return { share: 0, shareNote: 'Power is off' };
  const share = airShares(system.zones)[zone.id];
  return { share, shareNote: shareNoteOf(zone, share) };
}

const outletsOf = ({ system, zone, canControl, canAdjust }) => ({
  name: zone.name,
  outlets: zone.outlets,
  spill: zone.spill,
  served: Boolean(zone.demand),
  stuck: system.faults.some((fault) => fault.code === 'E04' && fault.zone === zone.index),
  ...shareOf(system, zone),
  live: canControl,
  disabled: !canAdjust || !zone.reported,
});

function ShareBar({ share }) {
  const palette = usePalette();
  return (
    <View style={[styles.bar, { backgroundColor: palette.track }]}>
      <View style={{ width: `${share}%`, backgroundColor: palette.cooling }} />
    </View>
  );
}

/**
 * A zone's outlets. With `named` it stands among other zones', so it carries the zone's name, its
 * room and, if given, its `lastDay`.
 */
export const OutletsCard = memo(function OutletsCard({ zoneId, named, lastDay }) {
  const dispatch = useDispatch();
  const view = useZone(zoneId, outletsOf);
  if (!view?.outlets.length) return null;

  const adjustable = view.outlets.filter((outlet) => outlet.adjustable);
  const labelOf = (name) => (named ? `${view.name}, ${name}` : name);
  const setter = (outlets) => (outputPct, options) =>
    dispatch(
      changeZone(
        zoneId,
        { outlets: outlets.map(({ id }) => ({ outletId: id, outputPct })) },
        options,
      ),
    );

  return (
    <Card role="group" aria-label={`Outlets of ${view.name}`}>
      <Row style={styles.top}>
        <Fill>
          <AppText kind="heading" role="heading">
            {named ? view.name : 'Outlets'}
          </AppText>
        </Fill>
        <AppText kind="caption" tone="caption">
          {view.shareNote}
        </AppText>
      </Row>
      {named ? (
        <>
          <OutletFigures zoneId={zoneId} lastDay={lastDay} />
          <ShareBar share={view.share} />
        </>
      ) : null}
      {adjustable.length > 1 ? (
        <>
          <OutletSlider
            name="All outlets"
            label={labelOf('All outlets')}
            value={meanOutput(adjustable)}
            mixed={adjustable.some((outlet) => outlet.outputPct !== adjustable[0].outputPct)}
            pending={adjustable.every((outlet) => outlet.pending?.outputPct)}
            disabled={view.disabled}
            onChange={setter(adjustable)}
          />
          <Rule />
        </>
      ) : null}
      {view.outlets.map((outlet) => (
        <OutletSlider
          key={outlet.id}
          name={outlet.name}
          label={labelOf(outlet.name)}
          note={positionNote(outlet, view)}
          value={outlet.outputPct}
          pending={outlet.pending?.outputPct}
          disabled={view.disabled}
          onChange={outlet.adjustable ? setter([outlet]) : null}
        />
      ))}
    </Card>
  );
});

const styles = StyleSheet.create({
  top: { paddingVertical: space.tight },
  bar: {
    flexDirection: 'row',
    height: 4,
    borderRadius: 2,
    overflow: 'hidden',
    marginBottom: space.tight,
  },
});
