import type { z } from 'zod';

export const NONCE_PLACEHOLDER = '%NONCE%';

export function insertNonce(html: string, nonce: string): string {
  return html.replace(NONCE_PLACEHOLDER, nonce);
}

export function encodeCommand(command: unknown, nonce: string): string {
  return nonce + JSON.stringify(command);
}

/**
 * Returns undefined for a message that is invalid or not from the page itself. Android gives every
 * frame the bridge, including a preview of the learner's code.
 */
export function decodeMessage<Message>(
  text: string,
  nonce: string,
  schema: z.ZodType<Message>,
): Message | undefined {
  return text.startsWith(nonce)
    ? schema.safeParse(JSON.parse(text.slice(nonce.length))).data
    : undefined;
}
