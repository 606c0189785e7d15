import { expectAccessible } from './support/accessibility';
import { findControl } from './support/findControl';
import { expect, openApp, test, waitForStoredText } from './support/fixtures';

function findEditor(page) {
  return page.frameLocator('iframe[title="Code editor"]').getByRole('textbox', { name: 'Code' });
}

/** The editor reports focus and edits by message, so a flow waits until the app has received them. */
async function focusEditor(page) {
  await findEditor(page).click();
  await findControl(page, 'Finish typing').waitFor();
}

async function openProject(page, language, source = '') {
  const project = { id: 'test', name: 'Test', language, source, stdin: '', updatedAt: 1 };
  await openApp(page, '/code/projects/test', { codeProjects: { projects: [project] } });
  await focusEditor(page);
}

test('acceptance check 10: an endless Python loop stops with a message for an offline guest', async ({
  page,
}) => {
  await openProject(page, 'python');
  await page.keyboard.type('while True: pass');
  await waitForStoredText(page, 'codeProjects', 'while True: pass');

  await findControl(page, 'Run').click();

  await expect(page.getByText('Stopped after 5 seconds')).toBeVisible();
});

test('the editor inserts ASCII quotes for the curly quotes of a keyboard', async ({ page }) => {
  await openProject(page, 'python');

  await page.keyboard.type('print(“owl”)');

  await expect(findEditor(page)).toHaveText('print("owl")');
});

test('the editor normalises the line ends, tabs and punctuation of pasted code', async ({
  page,
}) => {
  await openProject(page, 'python');

  await findEditor(page).evaluate((element, text) => {
    const clipboardData = new DataTransfer();
    clipboardData.setData('text/plain', text);
    element.dispatchEvent(new ClipboardEvent('paste', { clipboardData }));
  }, 'if 2 – 1:\r\n\tprint(‘owl’)');

  await waitForStoredText(page, 'codeProjects', JSON.stringify("if 2 - 1:\n    print('owl')"));
});

test('Undo removes what a symbol key inserted', async ({ page }) => {
  await openProject(page, 'javascript', 'hoot');
  await findControl(page, '(').click();
  await expect(findEditor(page)).toHaveText('hoot()');
  await expectAccessible(page, 'project');

  await findControl(page, 'Undo').click();

  await expect(findEditor(page)).toHaveText('hoot');
});

test('the editor refuses text past its length limit and keeps the code', async ({ page }) => {
  await openProject(page, 'javascript', 'hoot');

  await page.keyboard.insertText('x'.repeat(20_000));

  await expect(page.getByText('That doesn’t fit')).toBeVisible();
  await expect(findEditor(page)).toHaveText('hoot');
});

test('a preview runs again after an endless loop in its click handler', async ({ page }) => {
  await openProject(page, 'html', '<button onclick="while (true);">Spin</button>');
  const button = page
    .frameLocator('iframe[title="Preview"]')
    .frameLocator('iframe')
    .getByRole('button');
  await findControl(page, 'Run').click();
  await button.evaluate((element) => void setTimeout(() => element.click()));
  await expect(page.getByText('Stopped after 5 seconds')).toBeVisible();

  await findControl(page, 'Run').click();

  await expect(button).toBeVisible();
});

test('Python that reaches the nest solves the first level', async ({ page }) => {
  await openApp(page, '/adventure/adventure-first-steps');
  await focusEditor(page);
  await page.keyboard.type('for step in range(2):\nmove()');
  await waitForStoredText(page, 'codeDrafts', 'move()');

  await findControl(page, 'Run').click();

  await expect(page.getByText('Home safe!')).toBeVisible();
  await expectAccessible(page, 'solved level');
});

test('the lists and a failed lesson have no serious accessibility violation', async ({ page }) => {
  await openApp(page, '/code');
  await page.getByRole('button', { name: 'Code adventure' }).click();
  await page.getByText('One step at a time').waitFor();
  await expectAccessible(page, 'level list');

  await findControl(page, 'Back').click();
  await page.getByText('Learn a language').waitFor();
  await expectAccessible(page, 'studio');

  await page.getByRole('button', { name: /^SQL/ }).click();
  await page.getByText('Start a project').waitFor();
  await expectAccessible(page, 'lesson list');

  await page.getByRole('button', { name: 'The top three' }).click();
  await findControl(page, 'Run').click();
  await page.getByText('Not quite yet').waitFor();
  await expectAccessible(page, 'failed lesson');
});
