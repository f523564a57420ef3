import { emailField, passwordChangeSchema } from './account.js';
import { choice, record, typedText } from './fields.js';

const fromLink = (label) => typedText(label).required('The link is incomplete. Open all of it');

const token = fromLink('The token');

export const alertSettingsSchema = record({
  level: choice('The level', ['all', 'urgent']).required('The level must be one of: all, urgent'),
});

export const alertTestSchema = record({
  channel: choice('The channel', ['feed', 'email']),
}).optional();

export const confirmEmailSchema = record({ token });

export const stopEmailSchema = record({ key: fromLink('The key') });

export const forgotPasswordSchema = record({ email: emailField });

export const passwordResetSchema = record({
  token,
  newPassword: passwordChangeSchema.fields.newPassword,
});
