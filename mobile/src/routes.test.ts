import { screen } from '@testing-library/react-native';
import { emitLayout, pressButton, typeText } from '@whichdoor/test/app/interactions';
import { createPhone, createSignedInPhone } from '@whichdoor/test/app/phone';
import { openRoute, renderApp } from '@whichdoor/test/app/render-app';
import { createServer } from '@whichdoor/test/app/server';

import { routes } from '@/routes';

const MODERATOR_EMAIL = 'moderator@example.com';
const PIN = { x: 0.5, y: 0.5, building: '12', units: '1201-1216' };

// Each entry maps a route to text that only its screen displays.
const SIGNED_OUT_ROUTES = {
  '/welcome': 'Continue with email',
  '/email': "What's your email?",
  '/phone': "What's your number?",
};
const DRIVER_ROUTES = {
  '/': 'Find a property',
  '/favorites': 'Save properties with the star',
  '/resid': 'Look up',
  '/settings': 'Sign out',
  '/support': 'Sent with your message',
  '/upload': 'Take photo',
  '/uploads': 'Pending review',
  '/uploads/[id]': 'Oak Ridge',
  '/property/[id]': 'Delivery Friendly Score',
  '/property/[id]/map': 'Type what is on the label',
  '/property/[id]/note': '0 of 2,000 characters',
  '/property/[id]/survey': 'Ease of parking',
  '/+not-found': 'Nothing here',
};
const MODERATOR_ROUTES = {
  '/moderation': '1 waiting',
  '/moderation/[id]': 'Approve',
  '/moderation/hidden': 'Nothing is hidden',
  '/property/[id]/edit': 'Save changes',
  '/property/[id]/pins': 'Save 1 pin',
};
const ROUTES_WITH_OWN_TEST = ['/code', '/pro', '/resident-map'];

let server;
let property;

beforeEach(async () => {
  server = createServer();
  server.addUser({ email: MODERATOR_EMAIL, role: 'moderator' });
  property = await server.addMappedProperty({ name: 'Oak Ridge' }, { pins: [PIN] });
});

function toRoute(filePath) {
  return filePath.slice(1).replace(/\/\(\w+\)|(\/index)?\.tsx$/g, '') || '/';
}

async function openSignedInRoute(route, email) {
  const phone = await createSignedInPhone(server, email);
  await phone.submitUpload(property);
  const [upload] = (await server.moderatorApi.listPendingUploads()).items;
  await renderApp(phone);
  await openRoute(route.replace('[id]', route.startsWith('/property') ? property.id : upload.id));
  await emitLayout();
}

test('every route file is covered by a test in this file', () => {
  const actualRoutes = routes
    .keys()
    .filter((filePath) => !filePath.endsWith('/_layout.tsx'))
    .map(toRoute);
  const listedRoutes = Object.keys({ ...SIGNED_OUT_ROUTES, ...DRIVER_ROUTES, ...MODERATOR_ROUTES });

  expect([...listedRoutes, ...ROUTES_WITH_OWN_TEST].sort()).toEqual(actualRoutes.sort());
});

test.each(Object.entries(SIGNED_OUT_ROUTES))('%s renders when signed out', async (route, text) => {
  await renderApp(createPhone(server));
  await openRoute(route);

  expect(screen.getByText(text)).toBeOnTheScreen();
});

test.each(Object.entries(DRIVER_ROUTES))('%s renders for a driver', async (route, text) => {
  await openSignedInRoute(route);
  expect(screen.getByText(text)).toBeOnTheScreen();
});

describe.each(Object.entries(MODERATOR_ROUTES))('%s', (route, text) => {
  test('renders for a moderator', async () => {
    await openSignedInRoute(route, MODERATOR_EMAIL);
    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  test('leaves a driver on Search', async () => {
    await openSignedInRoute(route);
    expect(screen.getByText(DRIVER_ROUTES['/'])).toBeOnTheScreen();
  });
});

test('/code renders after a code is requested', async () => {
  await renderApp(createPhone(server));
  await openRoute('/email');
  await typeText('Email', 'new@example.com');
  await pressButton('Send code');

  expect(screen.getByText('Enter your code')).toBeOnTheScreen();
});

test('/pro renders for an account without Pro', async () => {
  await renderApp(await createSignedInPhone(server, 'free@example.com'));
  expect(screen.getByText('Check again')).toBeOnTheScreen();
});

test('/resident-map renders after a lookup', async () => {
  server.addResident({ resId: 'K7P2QX', unitNumber: '1204', propertyId: property.id });
  await openSignedInRoute('/resid');
  await typeText('ResID', 'K7P2QX');
  await pressButton('Look up');
  await openRoute('/resident-map');
  await emitLayout();

  expect(screen.getByText('Unit 1204')).toBeOnTheScreen();
});
