import { DRIVER_EMAIL, MODERATOR_EMAIL } from './support/demo-data';
import { expect, test } from './support/fixtures';
import { DEMO_LOGINS } from '../../dev/demo/logins';

const PHONE_WINDOW = { email: null, previewSettings: { isPanelHidden: false } };
const DESKTOP_WINDOW = { ...PHONE_WINDOW, viewport: { width: 1280, height: 900 }, isMobile: false };

async function openPreview(openApp, windowOptions) {
  const { page } = await openApp(windowOptions);
  const frame = page.getByTitle('Whichdoor');
  const app = frame.contentFrame();
  await expect(app.getByRole('button', { name: 'Continue with email' })).toBeVisible();
  return { panel: page.getByRole('group'), frame, app };
}

async function expectSignedInAs(app, email) {
  await app.getByRole('tab', { name: 'Settings' }).click();
  await expect(app.getByText(email)).toBeVisible();
}

for (const { email } of DEMO_LOGINS) {
  test(`one click signs in as ${email}`, async ({ openApp }) => {
    const { panel, app } = await openPreview(openApp, DESKTOP_WINDOW);

    await panel.getByRole('button', { name: email }).click();

    await expectSignedInAs(app, email);
  });
}

test('another test login switches the account', async ({ openApp }) => {
  const { panel, app } = await openPreview(openApp, DESKTOP_WINDOW);
  await panel.getByRole('button', { name: DRIVER_EMAIL }).click();
  await expectSignedInAs(app, DRIVER_EMAIL);

  await panel.getByRole('button', { name: MODERATOR_EMAIL }).click();

  await expect(app.getByRole('heading', { name: 'Find a property' })).toBeVisible();
  await expectSignedInAs(app, MODERATOR_EMAIL);
});

test('the panel shows the latest sign-in code', async ({ openApp }) => {
  const { panel, app } = await openPreview(openApp, PHONE_WINDOW);
  await app.getByRole('button', { name: 'Continue with email' }).tap();
  await app.getByRole('textbox', { name: 'Email' }).fill('someone@example.com');
  await app.getByRole('button', { name: 'Send code' }).tap();

  const code = await panel.getByText(/^\d{6}$/).innerText();
  await app.getByRole('textbox', { name: 'Sign-in code' }).fill(code);

  await expect(app.getByRole('heading', { name: 'Find a property' })).toBeVisible();
});

test('a wide window shows the app at phone width beside the panel', async ({ openApp }) => {
  const { panel, frame } = await openPreview(openApp, DESKTOP_WINDOW);

  const frameBox = await frame.boundingBox();
  const panelBox = await panel.boundingBox();

  expect(frameBox.width).toBeLessThan(430);
  expect(panelBox.x).toBeGreaterThanOrEqual(frameBox.x + frameBox.width);
});
