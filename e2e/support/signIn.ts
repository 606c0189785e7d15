import { findControl } from './findControl';

/** Presses a "Sign in" button and enters the code that the API's SMTP receiver printed. */
export async function signIn(page, api, email) {
  await page.getByRole('button', { name: /^Sign in/ }).click();
  await findControl(page, 'Email', 'textbox').fill(email);
  const waitForLine = api.recordOutput();
  await findControl(page, 'Email me a code').click();
  const line = await waitForLine(new RegExp(`${email}: \\d{6}`));
  await findControl(page, '6-digit code', 'textbox').fill(line.match(/: (\d{6})/)[1]);
}
