import { SIGN_IN_CODE_LIFETIME_MINUTES } from '@tawny/domain/api';
import { createTransport } from 'nodemailer';

import { ApiError } from '../apiError';

/** For each SMTP phase. The app abandons a request after 10 s. */
const SMTP_TIMEOUT_MS = 8000;

export interface Mailer {
  sendSignInCode(email: string, code: string): Promise<void>;
}

/** Omits the error's message, which can quote the recipient's address. */
function rethrowSmtpError(error: { code?: string; responseCode?: number }): never {
  const reason = [error.code, error.responseCode].filter(Boolean).join(' ');
  throw new ApiError('service_unavailable', `The SMTP server did not accept the mail (${reason})`);
}

export function createMailer(smtpUrl: string, sender: string): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  return {
    sendSignInCode: async (email, code) => {
      const paragraphs = [
        `Enter this code in Tawny to sign in: ${code}`,
        `It works once, for the next ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes.`,
        'If you did not ask for it, you can ignore this email.',
      ];
      await transport
        .sendMail({
          from: { name: 'Tawny', address: sender },
          to: { name: '', address: email },
          subject: `${code} is your Tawny sign-in code`,
          text: paragraphs.join('\n\n'),
        })
        .catch(rethrowSmtpError);
    },
  };
}
