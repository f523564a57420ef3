import { useState } from 'react';
import { shareSheet } from '../../services/share';
import { AppText } from './AppText';
import { MainButton } from './buttons';
import { Sheet } from './Sheet';

const BY_HAND = 'Select the text to copy it.';

/** Shows its children, and hands `text` to the share sheet or the clipboard. */
export function ShareDialog({ title, subject = title, text, disabled, onClose, children }) {
  const [note, setNote] = useState(shareSheet ? null : BY_HAND);

  const send = () =>
    shareSheet.send(subject, text).then(
      () => setNote(shareSheet.done),
      (error) => setNote(error.name === 'AbortError' ? null : `It could not be shared. ${BY_HAND}`),
    );
  const action = shareSheet && (
    <MainButton small disabled={disabled} onPress={send}>
      {shareSheet.label}
    </MainButton>
  );

  return (
    <Sheet title={title} holds closeLabel="Close" onClose={onClose} action={action}>
      {note ? (
        <AppText tone="accent" role="alert">
          {note}
        </AppText>
      ) : null}
      {children}
    </Sheet>
  );
}
