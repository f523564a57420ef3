import { until } from '../../test/support/wait.js';

// What an owner sees and does, by the roles and names that a screen reader would give them.

const named = (role) => (page, name) => page.getByRole(role, { name, exact: true });

export const button = named('button');
export const tab = named('tab');
export const toggle = named('switch');
export const slider = named('slider');
export const radio = named('radio');
export const heading = named('heading');

export const field = (page, label) =>
  page.getByLabel(label, { exact: true }).filter({ visible: true });

export const text = (page, words) => page.getByText(words).filter({ visible: true }).first();

export const sees = (page, words) => text(page, words).waitFor();

export const seesNo = (page, words) => text(page, words).waitFor({ state: 'detached' });

export const tap = (page, name) => button(page, name).last().click();

/** The card or row that begins with `name`. */
export const card = (page, name) => page.getByRole('button', { name: new RegExp(`^${name},`) });

export const open = (page, name) => card(page, name).click();

export async function fill(page, values) {
  for (const [label, value] of Object.entries(values)) await field(page, label).fill(value);
}

/** Waits until a switch or slider shows `value` with no spinner. */
export const settlesOn = (control, value) =>
  until(() =>
    control.evaluate(
      (element, wanted) =>
        element.ariaBusy !== 'true' && (element.ariaChecked ?? element.ariaValueText) === wanted,
      String(value),
    ),
  );

/** Presses on an outlet's slider and drags it to `percent`, without letting go. */
export async function hold(control, percent) {
  await control.scrollIntoViewIfNeeded();
  const { mouse } = control.page();
  const { x, y, width, height } = await control.boundingBox();
  await mouse.move(x + width / 2, y + height / 2);
  await mouse.down();
  await mouse.move(x + 10 + ((width - 20) * percent) / 100, y + height / 2, { steps: 5 });
}

export async function slide(control, percent) {
  await hold(control, percent);
  await control.page().mouse.up();
}

export async function createAccount(page, email, password) {
  await tab(page, 'Create account').click();
  await fill(page, { Email: email, Password: password });
  await tap(page, 'Create account');
}

export async function signIn(page, { email, password }) {
  await fill(page, { Email: email, Password: password });
  await tap(page, 'Sign in');
}

export async function addSystem(page, { serial, pairingCode }, name) {
  await tap(page, 'Add system');
  await fill(page, { Serial: serial, 'Pairing code': pairingCode, Name: name });
  await tap(page, 'Add');
}

export async function addSlot(page, start, end, target) {
  await tap(page, 'Add slot');
  await fill(page, { Start: start, End: end });
  await page.getByLabel(/^(Target|Heat to) \(/).fill(target);
  await tap(page, 'Save');
}

export const notifications = (page) =>
  page.evaluate(() => window.shownNotifications.map(({ title }) => title));

/** Clears the alarm notices away. Each also goes by itself, so a tap may find it gone. */
export const dismissNotices = (page) =>
  until(async () => {
    if ((await button(page, 'Dismiss').count()) === 0) return true;
    await button(page, 'Dismiss').click({ timeout: 1000 });
    return false;
  });

/** Puts a finger near the left end of `control`, moves it by `dx` and `dy`, and lifts it. */
export async function swipe(control, dx, dy) {
  await control.scrollIntoViewIfNeeded();
  const { x, y } = await control.boundingBox();
  const devtools = await control.page().context().newCDPSession(control.page());
  const touch = (type, touchPoints) =>
    devtools.send('Input.dispatchTouchEvent', { type, touchPoints });
  const at = (share) => [{ x: x + 40 + dx * share, y: y + 20 + dy * share }];
  await touch('touchStart', at(0));
  for (let step = 1; step <= 10; step++) await touch('touchMove', at(step / 10));
  await touch('touchEnd', []);
}
