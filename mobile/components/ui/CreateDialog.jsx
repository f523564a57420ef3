import { useRef, useState } from 'react';
import { FormDialog } from './formDialogs';
import { Overlay } from './Sheet';

/** A FormDialog that, once `onCreate` has worked, gives way to the dialog `showResult(result)`. */
export function CreateDialog({ onCreate, showResult, onClose, ...dialog }) {
  const created = useRef(null);
  const [result, setResult] = useState(null);
  return (
    <Overlay label={dialog.title} onClose={onClose}>
      {result ? (
        showResult(result)
      ) : (
        <FormDialog
          {...dialog}
          onSubmit={async (values) => (created.current = await onCreate(values))}
          onClose={() => (created.current ? setResult(created.current) : onClose())}
        />
      )}
    </Overlay>
  );
}
