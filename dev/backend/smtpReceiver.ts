import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';

import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

const LOOPBACK_ADDRESS = '127.0.0.1';

interface ReceivedMail {
  recipients: string[];
  subject: string | undefined;
  text: string | undefined;
}

/** An SMTP server on a free local port. It passes each message to `onMail` and delivers none. */
export async function startSmtpReceiver(
  onMail: (mail: ReceivedMail) => void,
): Promise<{ url: string; close: () => Promise<void> }> {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData: async (stream, { envelope }, acceptMail) => {
      const { subject, text } = await PostalMime.parse(await buffer(stream));
      onMail({ recipients: envelope.rcptTo.map(({ address }) => address), subject, text });
      acceptMail();
    },
  });
  const server = smtpServer.listen(0, LOOPBACK_ADDRESS);
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  return {
    url: `smtp://${LOOPBACK_ADDRESS}:${port}`,
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
