import { useFormik, yupToFormErrors } from 'formik';
import { isMoot } from '../api/apiError';

/**
 * A formik form whose `onSubmit` gets the schema's clean values. If that throws, what was typed
 * stays, and the message goes beside the field that `fieldOfCode` names, or into `status`.
 */
export function useForm({ schema, initialValues, onSubmit, fieldOfCode = {} }) {
  return useFormik({
    initialValues,
    validateOnBlur: false,
    // Not `validationSchema`: that turns an emptied field into a missing one.
    validate: (values) =>
      schema.validate(values, { abortEarly: false }).then(() => ({}), yupToFormErrors),
    async onSubmit(values, form) {
      form.setStatus(null);
      try {
        await onSubmit(schema.cast(values));
      } catch (error) {
        if (fieldOfCode[error.code]) form.setFieldError(fieldOfCode[error.code], error.message);
        else if (!isMoot(error)) form.setStatus(error.message);
      }
    },
  });
}
