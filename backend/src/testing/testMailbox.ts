import { afterAll, beforeEach } from 'vitest';

import { startSmtpReceiver } from '../../../dev/backend/smtpReceiver';
import { createMailer } from '../services/mailer';

/** Gives the calling test file an SMTP server, whose `mails` are emptied before each test. */
export async function setUpTestMailbox() {
  const mails = [];
  const receiver = await startSmtpReceiver((mail) => mails.push(mail));
  beforeEach(() => {
    mails.length = 0;
  });
  afterAll(() => receiver.close());

  return {
    mails,
    smtpUrl: receiver.url,
    mailer: createMailer(receiver.url, 'hello@tawny.test'),
    readLastCode: () => mails.at(-1).text.match(/\d{6}/)[0],
  };
}
