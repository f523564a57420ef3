import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { clockOrDay } from '../../helpers/timeText';
import { failureText } from '../../helpers/zoneText';
import { useZone } from '../../hooks/useSystem';
import { resumeSchedule } from '../../store/controlActions';
import { space } from '../../theme';
import { TextButton } from '../ui/buttons';
import { Callout } from '../ui/states';

function wayBackOf({ system: { away }, zone, now }) {
  if (away && Date.parse(away.from) <= now) return 'Resume Away';
  return zone.scheduleEnabled ? 'Resume schedule' : 'End override';
}

function notesOf(view) {
  const { system, zone, canControl, now } = view;
  return {
    failure:
      zone.planFailure &&
      `${failureText(view)} as planned, and keeps trying: ${zone.planFailure.reason}`,
    override: zone.overrideUntil && clockOrDay(zone.overrideUntil, now, system.timeZone),
    wayBack: wayBackOf(view),
    usable: canControl && zone.reported,
    resuming: Boolean(zone.pending?.resuming),
  };
}

/** Says why a zone is not doing what its plan asks. */
export function ZoneNotes({ zoneId }) {
  const dispatch = useDispatch();
  const notes = useZone(zoneId, notesOf);
  if (!notes?.failure && !notes?.override) return null;
  return (
    <View style={styles.notes}>
      {notes.failure ? <Callout icon="alert" tone="warning" text={notes.failure} /> : null}
      {notes.override ? (
        <Callout
          icon="hand-back-right-outline"
          busy={notes.resuming}
          tone="accent"
          text={`Override until ${notes.override}`}
        >
          <TextButton disabled={!notes.usable} onPress={() => dispatch(resumeSchedule(zoneId))}>
            {notes.wayBack}
          </TextButton>
        </Callout>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ notes: { gap: space.tight, marginBottom: space.tight } });
