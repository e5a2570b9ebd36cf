import { fireEvent, screen } from '@testing-library/react-native';
import { subYears } from 'date-fns/subYears';

import { camille, refusal, unreachable } from '@/testing/fakeServices';
import { choose, pickDate } from '@/testing/pickers';
import { renderApp } from '@/testing/render';
import { press, type } from '@/testing/user';

const newcomer = { ...camille, name: null, country: null, gender: null, birthDate: null };
const welcomed = (user) => ({ token: 'token', user });
const discover = () => screen.findByRole('tab', { name: 'Discover', selected: true });

function enterCredentials(password = 'ribbon-and-paper') {
  type('Email', ' Camille@Example.com ');
  type('Password', password);
}

test('signing up leads through the profile to Discover', async () => {
  const { services } = await renderApp({
    user: null,
    routes: {
      'POST /auth/signup': welcomed(newcomer),
      'GET /me': newcomer,
      'PUT /me': ({ body }) => (services.routes['GET /me'] = { ...newcomer, ...body }),
    },
  });
  enterCredentials();
  fireEvent.press(screen.getByRole('tab', { name: 'Create an account' }));
  press('Create my account');

  await screen.findByLabelText('First name');
  type('First name', 'Lotte');
  fireEvent.press(screen.getByRole('radio', { name: 'Belgium' }));
  pickDate('Date of birth', new Date(1994, 3, 12, 0, 30));
  choose('Gender', 'Female');
  press('Discover my ideas');

  await discover();
  expect(services.writes().map(({ body }) => body)).toEqual([
    { email: 'camille@example.com', password: 'ribbon-and-paper' },
    { name: 'Lotte', country: 'BE', birthDate: '1994-04-12', gender: 'female' },
  ]);
});

test('a ten-year-old is told the age rule, and nothing is sent', async () => {
  const { services } = await renderApp({ user: newcomer });
  type('First name', 'Noa');
  fireEvent.press(screen.getByRole('radio', { name: 'France' }));
  pickDate('Date of birth', subYears(new Date(), 10));
  press('Discover my ideas');

  expect(await screen.findByText(/must be at least 13/)).toBeOnTheScreen();
  expect(services.writes()).toEqual([]);
});

test.each([
  ['a wrong password', refusal('invalid_credentials'), 'Wrong email or password.'],
  ['too many tries', refusal('rate_limited'), /Too many tries/],
  ['no connection', unreachable, /can’t reach the server/],
])('after %s, sign-in says so and keeps what was typed', async (_cause, answer, message) => {
  await renderApp({ user: null, routes: { 'POST /auth/signin': answer } });
  enterCredentials();
  press('Sign in');

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.getByLabelText('Password')).toHaveDisplayValue('ribbon-and-paper');
});

test('an ended login asks for sign-in again, with the address filled in', async () => {
  await renderApp({ routes: { 'GET /me': refusal('token_invalid') } });
  expect(await screen.findByText(/session has ended/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(camille.email);
});

test("support's code sets a new password and signs in", async () => {
  const reset = ({ body }) =>
    body.code === 'RIGHT' ? welcomed(camille) : refusal('invalid_credentials');
  await renderApp({ user: null, routes: { 'POST /auth/reset': reset, 'GET /me': camille } });
  type('Email', camille.email);
  press('Forgot your password?');
  type('Code from support', 'WRONG');
  type('New password', 'a-whole-new-one');
  press('Save and sign in');
  await screen.findByText(/code is wrong or has expired/);

  type('Code from support', 'RIGHT');
  press('Save and sign in');
  expect(await discover()).toBeOnTheScreen();
});
