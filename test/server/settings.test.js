import assert from 'node:assert/strict';
import { it } from 'node:test';
import { readSettings } from '../../server/settings.js';

const MAIL = {
  HVAC_PUBLIC_URL: 'https://home.example.com',
  HVAC_SMTP_URL: 'smtps://me%40example.com:hunter2@mail.example.com:465',
  HVAC_MAIL_FROM: 'Heating <heating@example.com>',
};

it('sends no email and lets anyone sign up, unless told otherwise', () => {
  const { signUp, smtpUrl, publicUrl } = readSettings({});
  assert.deepEqual([signUp, smtpUrl, publicUrl], ['open', undefined, undefined]);
  assert.equal(readSettings({ HVAC_SIGN_UP: ' Invited ' }).signUp, 'invited');
});

it('keeps a command’s own default when the variable is empty', () => {
  const signUpWith = (env) => readSettings(env, { HVAC_SIGN_UP: 'invited' }).signUp;
  assert.equal(signUpWith({ HVAC_SIGN_UP: '' }), 'invited');
  assert.equal(signUpWith({ HVAC_SIGN_UP: 'open' }), 'open');
});

it('takes the public address as it is copied from a browser', () => {
  for (const typed of ['https://Home.example.com/', 'https://home.example.com:443/app/']) {
    assert.equal(readSettings({ ...MAIL, HVAC_PUBLIC_URL: typed }).publicUrl, MAIL.HVAC_PUBLIC_URL);
  }
});

it('names a wrong setting, and never repeats a password', () => {
  const wrong = [
    ['HVAC_SIGN_UP', 'closed'],
    ['HVAC_PUBLIC_URL', ''],
    ['HVAC_PUBLIC_URL', 'home.example.com'],
    ['HVAC_PUBLIC_URL', 'https://example.com/heating'],
    ['HVAC_SMTP_URL', ''],
    ['HVAC_SMTP_URL', 'https://me:hunter2@mail.example.com'],
    ['HVAC_SMTP_URL', 'smtp://me:12#hunter2@mail.example.com'],
    ['HVAC_SMTP_URL', 'smtp://me:hunter2%@mail.example.com'],
    ['HVAC_SMTP_URL', 'smtp://me:hunter2@mail.example.com?ignoreTLS=true'],
    ['HVAC_MAIL_FROM', ''],
    ['HVAC_MAIL_FROM', 'Heating'],
  ];
  for (const [name, value] of wrong) {
    assert.throws(
      () => readSettings({ ...MAIL, [name]: value }),
      ({ message }) => message.includes(name) && !message.includes('hunter2'),
      `${name}=${value}`,
    );
  }
});
