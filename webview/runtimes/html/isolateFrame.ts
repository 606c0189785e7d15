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

/** Complements the frame's sandbox and content security policy. */
export function isolateFrame(): void {
  // The policy blocks these navigations too, but would replace the preview with an error page.
  window.addEventListener('click', handleLinkClick);
  window.addEventListener('submit', (event) => event.preventDefault());

  // No policy directive covers WebRTC.
  Reflect.deleteProperty(window, 'RTCPeerConnection');
  Reflect.deleteProperty(window, 'webkitRTCPeerConnection');
  new MutationObserver(removeNestedFrames).observe(document, { childList: true, subtree: true });
}
