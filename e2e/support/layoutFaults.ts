/** Runs in the page. Names each text or control that is cut off, runs out of its box, lies on other text or breaks within a word. */
export function layoutFaults(): string[] {
  const SLACK = 2;
  /** A longer one, such as a mail address, has to break somewhere. */
  const LONGEST_WORD = 14;
  const faults = new Set<string>();
  const root = document.querySelector('[role=dialog]') ?? document.body;
  const scrolls = (overflow: string) => overflow === 'auto' || overflow === 'scroll';
  const isShown = (element: Element) => element.checkVisibility() && !element.closest('[aria-hidden=true]');

  /** Goes up through the boxes around `piece`, each way as far as the first that scrolls that way. */
  function checkWithin(piece: DOMRect, from: Element | null, name: string) {
    let [sideways, upright] = [true, true];
    for (let box = from; box; box = box.parentElement) {
      const style = getComputedStyle(box);
      // Text that ends in an ellipsis is cut on purpose, and is whole on its own screen.
      if (style.webkitLineClamp !== 'none' || style.textOverflow === 'ellipsis') return;
      if (style.display === 'inline' || style.display === 'contents') continue;
      sideways &&= !scrolls(style.overflowX);
      upright &&= !scrolls(style.overflowY);
      const { left, right, top, bottom } = box.getBoundingClientRect();
      const hasEdge = style.overflowX === 'hidden' || style.backgroundColor !== 'rgba(0, 0, 0, 0)';
      if (!hasEdge) continue;
      if (sideways && (piece.left < left - SLACK || piece.right > right + SLACK))
        faults.add(`too wide: ${name}`);
      if (upright && (piece.top < top - SLACK || piece.bottom > bottom + SLACK))
        faults.add(`too tall: ${name}`);
    }
  }

  const lines: { rect: DOMRect; name: string; pane: Element | null }[] = [];
  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    const [element, name] = [node.parentElement!, node.textContent!.trim()];
    if (!name || !isShown(element)) continue;
    const range = document.createRange();
    range.selectNodeContents(node);
    const { fontSize, webkitLineClamp, textOverflow } = getComputedStyle(element);
    let pane: Element | null = element;
    while (pane && !scrolls(getComputedStyle(pane).overflowY)) pane = pane.parentElement;
    for (const { x, y, width, height } of range.getClientRects()) {
      // The font's line box is far taller than its letters.
      const ink = parseFloat(fontSize) * 0.8;
      const rect = new DOMRect(x, y + (height - ink) / 2, width, ink);
      checkWithin(rect, element, name);
      if (webkitLineClamp === 'none' && textOverflow !== 'ellipsis') lines.push({ rect, name, pane });
    }
    for (const { 0: word, index } of node.textContent!.matchAll(/\S+@\S+|[A-Za-z]+|¥?\d[\d,.:]*\d/g)) {
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const isBroken = new Set([...range.getClientRects()].map(({ bottom }) => Math.round(bottom))).size > 1;
      if (isBroken && word.length <= LONGEST_WORD) faults.add(`broken: ${word} in ${name}`);
    }
  }
  for (const control of root.querySelectorAll(
    'button, input, [role=radio], [role=switch], [role=checkbox]',
  )) {
    if (isShown(control))
      checkWithin(
        control.getBoundingClientRect(),
        control.parentElement,
        control.ariaLabel ?? control.textContent,
      );
  }

  for (const [index, a] of lines.entries()) {
    for (const b of lines.slice(index + 1).filter(({ pane }) => pane === a.pane)) {
      const across = Math.min(a.rect.right, b.rect.right) - Math.max(a.rect.left, b.rect.left);
      const down = Math.min(a.rect.bottom, b.rect.bottom) - Math.max(a.rect.top, b.rect.top);
      if (across > SLACK && down > SLACK) faults.add(`overlapping: ${a.name} / ${b.name}`);
    }
  }
  return [...faults];
}
