import { fireEventAsync, screen } from '@testing-library/react-native';

import { TEST_EMAIL, TEST_TOKENS } from './createSignedInServices';
import { NOW } from './createTestServices';
import { pressControl } from './renderApp';
import { createErrorResponse, createFakeApiTransport } from '../../dev/apiTransport.fake';
import { createFakeRecordServer } from '../../dev/recordServer.fake';

const TEST_CODE = '123456';

/** A fake API with one account that holds `records` and accepts `TEST_CODE`. */
export function createAccountApi(records = [], uid = TEST_TOKENS.uid) {
  const server = createFakeRecordServer({ records, getNow: () => NOW });
  const transport = createFakeApiTransport({
    'POST /auth/request-code': () => ({}),
    'POST /auth/verify': ({ body }) =>
      body.code === TEST_CODE ? { ...TEST_TOKENS, uid } : createErrorResponse(400, 'invalid_code'),
    'POST /auth/sign-out': () => ({}),
    'DELETE /account': () => ({}),
    'GET /sync': ({ query }) => server.pullPage(query.get('since')),
    'PUT /sync': async ({ body }) => ({ records: await server.pushBatch(body.records) }),
  });
  return Object.assign(transport, { server });
}

export function listRequests(transport, route) {
  return transport.requests.filter((request) => request.route === route);
}

export async function submitEmail(email = TEST_EMAIL) {
  await pressControl(/^Sign in/);
  await fireEventAsync.changeText(await screen.findByLabelText('Email'), email);
  await pressControl('Email me a code');
}

export async function enterCode(code = TEST_CODE) {
  await fireEventAsync.changeText(await screen.findByLabelText('6-digit code'), code);
}

/** From Settings. Resolves after the first sync. */
export async function signIn() {
  await submitEmail();
  await enterCode();
  await screen.findByText(/^Last synced/);
}

export async function signOut() {
  await pressControl('Sign out');
  await pressControl('Yes, sign out');
}
