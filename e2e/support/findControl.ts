import { stripInlineMarkup } from '@tawny/domain/text';

/** Locates an element by its role and its exact accessible name. */
export function findControl(page, name, role = 'button') {
  return page.getByRole(role, { name: stripInlineMarkup(name), exact: true });
}

export function pressBack(page) {
  return findControl(page, 'Back').click();
}
