import { expect } from '@playwright/test';
import { stripInlineMarkup } from '@tawny/domain/text';

import { findControl } from './findControl';

async function enterOrder(page, expectedOrder) {
  const findRow = (index) =>
    page.getByRole('button', { name: new RegExp(`, ${index + 1} of ${expectedOrder.length}$`) });
  const labels = await Promise.all(
    expectedOrder.map((_, index) => findRow(index).getAttribute('aria-label')),
  );
  const order = labels.map((label) => label.replace(/, \d of \d$/, ''));
  for (const [targetIndex, option] of expectedOrder.map(stripInlineMarkup).entries()) {
    const sourceIndex = order.indexOf(option);
    if (sourceIndex !== targetIndex) {
      await findRow(sourceIndex).click();
      await findRow(targetIndex).click();
      [order[sourceIndex], order[targetIndex]] = [order[targetIndex], option];
    }
  }
}

async function enterPairs(page, pairs) {
  for (const [term, option] of pairs) {
    await findControl(page, term).click();
    await findControl(page, option).click();
  }
}

/** Enters the correct answer to `task` through the controls that a learner uses. */
export async function enterAnswer(page, task) {
  if (task.type === 'match') {
    await enterPairs(page, task.answer);
  } else if (task.type === 'sort' || task.type === 'timeline') {
    await enterOrder(page, task.answer);
  } else if (task.options.length > 0) {
    await findControl(page, task.answer, 'radio').click();
  } else {
    await page.getByRole('textbox', { name: 'Your answer' }).fill(String(task.answer));
  }
}

export async function completeSteps(page, steps) {
  for (const { task, reveal } of steps) {
    if (task) {
      await expect(findControl(page, 'Check')).toBeVisible();
      await enterAnswer(page, task);
      await findControl(page, 'Check').click();
    } else if (reveal) {
      await findControl(page, 'Show the answer').click();
    }
    await findControl(page, 'Continue').click();
  }
}
