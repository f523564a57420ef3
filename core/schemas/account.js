import { cleanText, lengthOf } from '../text.js';
import { choice, exactText, record, typedText } from './fields.js';
import { invitationField } from './household.js';

const EMAIL_MESSAGE = 'Enter an email address, such as name@example.com';

export const emailField = typedText('The email', (typed) => cleanText(typed).toLowerCase())
  .required(EMAIL_MESSAGE)
  .test(
    'email',
    EMAIL_MESSAGE,
    (value) => !value || (value.length <= 254 && /^[^\s@,]+@[^\s@,.]+(\.[^\s@,.]+)+$/.test(value)),
  );

const password = exactText('The password').required('Enter your password');

const newPassword = exactText('The password')
  .required('Choose a password')
  .test(
    'length',
    'Use 8 to 200 characters for the password',
    (value) => !value || (lengthOf(value) >= 8 && lengthOf(value) <= 200),
  );

export const signInSchema = record({ email: emailField, password });

export const registerSchema = record({
  email: emailField,
  password: newPassword,
  invitation: invitationField.nullable(),
});

export const passwordSchema = record({ password });

export const passwordChangeSchema = record({ password, newPassword });

export const profileSchema = record({
  tempUnit: choice('The temperature unit', ['C', 'F']),
  pushToken: typedText('The push token').max(500, 'The push token is too long').nullable(),
});
