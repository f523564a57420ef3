import { TOKEN_ACCESS } from '../access.js';
import { MAX_ZONES } from '../limits.js';
import { cleanCode } from '../text.js';
import { homeTime } from './away.js';
import { choice, exactText, list, name, record, typedText } from './fields.js';

export const MAX_PEOPLE = 20;
export const MAX_TOKENS = 20;
export const INVITATION_DAYS = 7;
export const INVITATION_CODE_LENGTH = 20;

const ZONES_MESSAGE = `Choose 1 to ${MAX_ZONES} zones for a guest`;

// Dropping a limit in silence would let someone in further than the owner meant.
const forGuestsOnly = (schema, label) =>
  schema
    .nullable()
    .test(
      'guest',
      `Only a guest can have ${label}`,
      (value, { parent }) => parent.role !== 'member' || !value?.length,
    );

export const invitationSchema = record({
  role: choice('The role', ['member', 'guest']).required('Choose a role'),
  zoneIds: forGuestsOnly(
    list(exactText('A zone’s id').required(ZONES_MESSAGE), 'zoneIds', MAX_ZONES),
    'chosen zones',
  )
    .max(MAX_ZONES, ZONES_MESSAGE)
    .test('some', ZONES_MESSAGE, (ids, { parent }) => parent.role !== 'guest' || ids?.length > 0),
  until: forGuestsOnly(homeTime('until'), 'an end'),
});

export const invitationLink = (serverUrl, code) => `${serverUrl}/app/join?invitation=${code}`;

export const invitationIn = (link) => /[?&]invitation=([\w-]+)/i.exec(link)?.[1];

/** The code as it was typed, or the whole link that carries it. */
export const invitationField = typedText('The invitation', (typed) =>
  cleanCode(invitationIn(typed) ?? typed),
);

export const acceptSchema = record({ code: invitationField.required('Enter the invitation code') });

export const transferSchema = record({ userId: exactText('userId').required('userId is missing') });

export const newTokenSchema = record({
  name: name.defined('Enter a name'),
  access: choice('The access', TOKEN_ACCESS).required('Choose read or control'),
});
