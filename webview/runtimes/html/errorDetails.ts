// In a frame without an origin, WebKit reports every uncaught error of inline code as
// "Script error.", with no line. These functions keep the details.

/** The name of the learner's document in stack traces. */
export const DOCUMENT_URL = 'about:srcdoc';

const CATCH_CLAUSE = 'catch(error){reportError(error)}';

/**
 * Returns a `src` for `script`, which starts on `firstLine` of the document. V8 names the script by
 * its sourceURL comment and JavaScriptCore by this URL, so both end with `DOCUMENT_URL`.
 */
export function createDataUrl(script: string, firstLine = 1): string {
  const text = `${'\n'.repeat(firstLine - 1)}${script}\n//# sourceURL=`;
  return `data:text/javascript;charset=utf-8,${encodeURIComponent(text)}${DOCUMENT_URL}`;
}

export function wrapHandler(escapedHandler: string): string {
  // `innerHTML +=` submits the handlers of a page again.
  if (escapedHandler.endsWith(CATCH_CLAUSE)) return escapedHandler;
  // The character reference ends a line comment without moving any line of the document.
  return `try{${escapedHandler}&#10;}${CATCH_CLAUSE}`;
}
