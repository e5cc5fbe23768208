import { getFunctionsUrl } from '../../../../dev/endpoints';
import { TEST_ADDRESS } from '../../../../dev/testing/testAddress';

const RELAY_URL = `${getFunctionsUrl(TEST_ADDRESS)}/relayAppleSignIn`;

async function postForm(fields) {
  const body = new URLSearchParams(fields);
  const response = await fetch(RELAY_URL, { method: 'POST', body, redirect: 'manual' });
  const [target, query] = response.headers.get('Location').split('?');
  return {
    status: response.status,
    target,
    fields: Object.fromEntries(new URLSearchParams(query)),
  };
}

test.each([
  { id_token: 'header.payload.signature', code: 'c.0.abc', state: 'a&b=c #d?' },
  { error: 'user_cancelled_authorize', state: 'abc' },
])('passes %j on to the app', async (fields) => {
  const expectedRedirect = { status: 303, target: 'uprights://apple-sign-in', fields };
  expect(await postForm(fields)).toEqual(expectedRedirect);
});

test('passes no other field on, and takes no target from the request', async () => {
  const form = { state: 'abc', user: '{}', redirect_uri: 'other://callback' };
  const { target, fields } = await postForm(form);
  expect([target, fields]).toEqual(['uprights://apple-sign-in', { state: 'abc' }]);
});

test('sends a malformed form back to the app as an error', async () => {
  const { fields } = await postForm('state=a&state=b');
  expect(fields).toEqual({ error: 'invalid_request' });
});

test('refuses GET', async () => {
  const response = await fetch(`${RELAY_URL}?id_token=abc`, { redirect: 'manual' });
  expect(response.status).toBe(405);
});
