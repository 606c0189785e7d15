import { findControl } from './lessonDriver';

/** Presses a "Sign in" button and enters the code that the API's SMTP receiver got. */
export async function signIn(page, api, email) {
  await page.getByRole('button', { name: /^Sign in/ }).click();
  await findControl(page, 'Email', 'textbox').fill(email);
  await findControl(page, 'Email me a code').click();
  const codeField = findControl(page, '6-digit code', 'textbox');
  // The field appears after the delivery, so the last matching line holds the new code.
  await codeField.waitFor();
  const line = await api.waitForOutputLine(new RegExp(`${email}: \\d{6}`));
  await codeField.fill(line.match(/: (\d{6})/)[1]);
}
