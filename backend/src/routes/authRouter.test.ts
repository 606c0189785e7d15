import { describe, expect, it } from 'vitest';

import { startSmtpReceiver } from '../../../dev/backend/smtpReceiver';
import { createMailer } from '../services/mailer';
import {
  createTestAccount,
  createTestClient,
  dumpTables,
  setUpTestDatabase,
  setUpTestMailbox,
} from '../testing';

const EMAIL = 'ada@example.com';

const { database } = setUpTestDatabase();
const { mailer, mails, readLastCode } = await setUpTestMailbox();
const client = createTestClient({ database, mailer });

const requestCode = (email = EMAIL) => client.post('/auth/request-code').send({ email });
const verifyCode = (code, email = EMAIL) => client.post('/auth/verify').send({ email, code });

async function receiveCode(email = EMAIL) {
  await requestCode(email);
  return readLastCode();
}

function sendIncorrectCodes(code, guessCount) {
  const incorrectCode = code === '000000' ? '000001' : '000000';
  return Promise.all(Array.from({ length: guessCount }, () => verifyCode(incorrectCode)));
}

describe('POST /auth/request-code', () => {
  it('mails a six-digit code to the normalised address', async () => {
    await requestCode('  Ada@Example.COM\n').expect(204);

    expect(mails).toMatchObject([
      { recipients: [EMAIL], subject: expect.stringMatching(/^\d{6} /) },
    ]);
  });

  it('gives the same reply whether or not the email has an account', async () => {
    await createTestAccount(database, EMAIL);

    const responses = [await requestCode(EMAIL), await requestCode('new@example.com')];

    expect(responses).toMatchObject([
      { status: 204, text: '' },
      { status: 204, text: '' },
    ]);
  });

  it.each([
    '',
    'ada',
    'ada@example',
    'a@example.com,b@example.com',
    'a@example.com\r\nBcc: b@example.com',
    7,
  ])('refuses the email %j and sends nothing', async (email) => {
    await requestCode(email).expect(400);

    expect(mails).toEqual([]);
  });

  it('refuses the sixth request for one email, in any case, with Retry-After', async () => {
    await Promise.all(Array.from({ length: 5 }, () => requestCode().expect(204)));

    const response = await requestCode(EMAIL.toUpperCase());

    expect(response.status).toBe(429);
    expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
  });

  it('refuses the 61st request from one address, whatever X-Forwarded-For says', async () => {
    await Promise.all(
      Array.from({ length: 60 }, (_, index) => requestCode(`user${index}@example.com`).expect(204)),
    );

    await requestCode().set('X-Forwarded-For', '203.0.113.9').expect(429);
  });

  it('answers 503 when the SMTP server is down', async () => {
    const receiver = await startSmtpReceiver(() => {});
    await receiver.close();
    const clientWithoutSmtp = createTestClient({
      database,
      mailer: createMailer(receiver.url, EMAIL),
    });

    await clientWithoutSmtp.post('/auth/request-code').send({ email: EMAIL }).expect(503);
  });
});

describe('POST /auth/verify', () => {
  it('returns tokens that authenticate requests', async () => {
    const { body } = await verifyCode(await receiveCode());

    expect(Object.keys(body)).toEqual(['accessToken', 'refreshToken', 'uid']);
    await client.get('/sync').auth(body.accessToken, { type: 'bearer' }).expect(200);
  });

  it('signs in to the existing account despite case and spaces', async () => {
    const { uid } = await createTestAccount(database, EMAIL);
    const code = await receiveCode();

    const { body } = await verifyCode(`${code.slice(0, 3)} ${code.slice(3)}`, ' ADA@example.com ');

    expect(body.uid).toBe(uid);
  });

  it('refuses the code of another email', async () => {
    await verifyCode(await receiveCode(), 'grace@example.com').expect(400);
  });

  it('accepts a code once among concurrent requests', async () => {
    const code = await receiveCode();

    const responses = await Promise.all([verifyCode(code), verifyCode(code), verifyCode(code)]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 400, 400]);
  });

  it.each([
    [4, 200],
    [5, 400],
  ])('answers the correct code after %i incorrect ones with %i', async (guessCount, status) => {
    const code = await receiveCode();
    await sendIncorrectCodes(code, guessCount);

    await verifyCode(code).expect(status);
  });

  it('checks only 5 of 20 concurrent guesses', async () => {
    await sendIncorrectCodes(await receiveCode(), 20);

    const { rows } = await database.query('SELECT attempt_count FROM sign_in_codes');
    expect(rows).toEqual([{ attempt_count: 5 }]);
  });

  it('accepts a new code after the attempts at the previous one are used', async () => {
    await sendIncorrectCodes(await receiveCode(), 5);

    await verifyCode(await receiveCode()).expect(200);
  });

  it.each([
    ['9 minutes', 200],
    ['10 minutes', 400],
  ])('answers a code that is %s old with %i', async (age, status) => {
    const code = await receiveCode();
    await database.query('UPDATE sign_in_codes SET expires_at = expires_at - $1::interval', [age]);

    await verifyCode(code).expect(status);
  });

  it('stores neither the code, the email nor the IP address before verification', async () => {
    const code = await receiveCode();

    expect(await dumpTables(database)).not.toMatch(
      new RegExp(`"${code}"|${EMAIL}|127\\.0\\.0\\.1`),
    );
  });
});
