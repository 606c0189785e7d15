import type { DomCheck } from '@tawny/domain/studio';

/** React renders the result of an event in a microtask, which has run by the next task. */
function waitForNextTask(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve));
}

function typeText(text: string): void {
  const input = document.querySelector('input');
  if (input) {
    // React ignores an input event after an assignment through the element's own setter.
    Reflect.set(HTMLInputElement.prototype, 'value', text, input);
    input.dispatchEvent(new Event('input', { bubbles: true }));
  }
}

function readElement(element: Element, { attribute, style }: DomCheck): string {
  if (attribute) return element.getAttribute(attribute) ?? '';
  if (style) return getComputedStyle(element).getPropertyValue(style);
  return element.textContent.replace(/\s+/g, ' ').trim();
}

/** Performs `checks` in order on the same page. Each value has one line per matching element. */
export async function readDomValues(checks: DomCheck[]): Promise<string[]> {
  // The page's own load handlers run first.
  await waitForNextTask();
  const values: string[] = [];
  for (const check of checks) {
    if (check.typedText !== undefined) typeText(check.typedText);
    await waitForNextTask();
    for (const selector of check.clickSelectors) {
      document.querySelector<HTMLElement>(selector)?.click();
      await waitForNextTask();
    }
    const elements = [...document.querySelectorAll(check.selector)];
    values.push(elements.map((element) => readElement(element, check)).join('\n'));
  }
  return values;
}
