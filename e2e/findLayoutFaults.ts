/** Runs in the page, so it may use nothing from outside its own body. */
export function findLayoutFaults(): string[] {
  const MIN_TARGET_SIZE = 47.5;
  const CONTROL_SELECTOR = ['button', 'tab', 'radio', 'switch', 'checkbox', 'slider', 'link']
    .map((role) => `[role="${role}"]`)
    .concat('input', '[tabindex="0"]:not([role="presentation"])')
    .join(',');
  const faults: string[] = [];
  const isExposed = (element: Element) =>
    element.checkVisibility() && !element.closest('[aria-hidden="true"]');
  const isOutsideViewport = ({ left, right }: DOMRect) => left < -1 || right > innerWidth + 1;

  for (const control of [...document.querySelectorAll<HTMLElement>(CONTROL_SELECTOR)].filter(
    isExposed,
  )) {
    const label = control.getAttribute('aria-label') || control.textContent;
    const { offsetWidth: width, offsetHeight: height } = control;
    if (!label) faults.push(`No label: ${control.outerHTML.slice(0, 120)}`);
    if (Math.min(width, height) < MIN_TARGET_SIZE)
      faults.push(`Target of ${width}×${height}: ${label}`);
    if (isOutsideViewport(control.getBoundingClientRect()))
      faults.push(`Control overflows: ${label}`);
  }

  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    const text = node.textContent ?? '';
    const element = node.parentElement;
    if (!element?.checkVisibility()) continue;
    const isClipped =
      element.scrollWidth > element.clientWidth + 1 ||
      element.scrollHeight > element.clientHeight + 4;
    if (getComputedStyle(element).overflowX !== 'visible' && isClipped)
      faults.push(`Text is truncated: ${text}`);

    for (const { 0: word, index } of text.matchAll(/[\p{L}\d:]+/gu)) {
      const range = new Range();
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const rects = [...range.getClientRects()];
      const followsSoftHyphen = text[index - 1] === '\u00ad';
      if (rects.some(isOutsideViewport)) faults.push(`Text overflows: ${word}`);
      if (new Set(rects.map(({ top }) => top)).size > (followsSoftHyphen ? 2 : 1))
        faults.push(`Word is split: ${word}`);
    }
  }
  return [...new Set(faults)];
}
