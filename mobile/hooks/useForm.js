import { useFormik, yupToFormErrors } from 'formik';
import { useEffect, useRef } from 'react';
import { isMoot } from '../api/apiError';
import { useOneAtATime } from './useOneAtATime';

const CHANGED = 'Someone else has just changed this. Check it, then save again.';

/**
 * A formik form whose `onSubmit` gets the schema's clean values. If that throws, what was typed
 * stays, and the message goes beside the field that `fieldOfCode` names, or into `status`, until a
 * field is changed.
 *
 * `basis` stands for the data that the form edits, such as its version. If that has changed since
 * the form opened, the first try to submit only shows `changedNote`.
 */
export function useForm({
  schema,
  initialValues,
  onSubmit,
  fieldOfCode = {},
  basis,
  changedNote = CHANGED,
}) {
  const oneAtATime = useOneAtATime();
  const seen = useRef({ basis, toldByServer: false });

  async function submit(values, { setStatus, setFieldError }) {
    const changedUnseen = basis !== seen.current.basis && !seen.current.toldByServer;
    seen.current = { basis, toldByServer: false };
    setStatus(changedUnseen ? changedNote : null);
    if (changedUnseen) return;
    try {
      await onSubmit(schema.cast(values));
    } catch (error) {
      seen.current.toldByServer = error.code === 'stale_version';
      if (fieldOfCode[error.code]) setFieldError(fieldOfCode[error.code], error.message);
      else if (!isMoot(error)) setStatus(error.message);
    }
  }

  const form = useFormik({
    initialValues,
    initialStatus: null,
    validateOnBlur: false,
    // Not `validationSchema`: that turns an emptied field into a missing one.
    validate: (values) =>
      schema.validate(values, { abortEarly: false }).then(() => ({}), yupToFormErrors),
    onSubmit: (values, helpers) => oneAtATime(() => submit(values, helpers)),
  });

  const { values, setStatus } = form;
  useEffect(() => setStatus(null), [values, setStatus]);
  return form;
}
