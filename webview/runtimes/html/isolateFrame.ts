function handleLinkClick(event: MouseEvent): void {
  const link = event.target instanceof Element ? event.target.closest('a[href]') : null;
  if (!link) return;
  event.preventDefault();
  const href = link.getAttribute('href') ?? '';
  if (href.startsWith('#')) document.getElementById(href.slice(1))?.scrollIntoView();
}

/** A nested document would run scripts that have no deadline guard. */
function removeNestedFrames(): void {
  document.querySelectorAll('iframe, frame').forEach((frame) => frame.remove());
}

function refuseDialog(): never {
  throw new Error('A preview can’t ask questions in a pop-up. Use an <input> or a <button>.');
}

/** Complements the frame's sandbox and content security policy. */
export function isolateFrame(): void {
  // The policy blocks these navigations too, but would replace the preview with an error page.
  window.addEventListener('click', handleLinkClick);
  window.addEventListener('submit', (event) => event.preventDefault());

  // The sandbox would dismiss these without telling the learner.
  Object.assign(window, { prompt: refuseDialog, confirm: refuseDialog });

  // No policy directive covers WebRTC.
  Reflect.deleteProperty(window, 'RTCPeerConnection');
  Reflect.deleteProperty(window, 'webkitRTCPeerConnection');
  new MutationObserver(removeNestedFrames).observe(document, { childList: true, subtree: true });
}
