/** Runs in the page. Finds text that is clipped, leaves its box, overlaps or breaks inside a word. */
export function textFaults(layer: Element): string[] {
  const SLACK = 1.5;
  const ICON = /^\p{Private_Use}$/u;
  const WORD = /[\p{Script=Latin}\p{Script=Cyrillic}\p{Script=Greek}]{2,}/gu;
  const ADDRESS = /@|\/\/|\w\.[a-z]{2,}/;
  const NOT_LAID_OUT_AS_TEXT = '[aria-hidden=true], .leaflet-container';

  function linesOf(node: Text, from = 0, to = node.length) {
    const range = new Range();
    range.setStart(node, from);
    range.setEnd(node, to);
    // A font's box is taller than its letters.
    return [...range.getClientRects()]
      .filter(({ width }) => width > 0)
      .map(({ x, y, width, height }) => new DOMRect(x, y + height * 0.2, width, height * 0.6));
  }

  const matches = (node: Text, pattern: RegExp) =>
    [...node.data.matchAll(pattern)].map(({ 0: text, index }) => ({
      text,
      afterSoftHyphen: node.data[index - 1] === '\u00ad',
      lines: linesOf(node, index, index + text.length),
    }));

  /** Walks outwards to whatever scrolls the text or floats it over the rest. */
  function place(element: Element, inked: DOMRect[]) {
    let outside = false;
    for (let box: Element | null = element; box; box = box.parentElement) {
      const { overflowX, overflowY, display, position, pointerEvents } = getComputedStyle(box);
      const { left, right, top, bottom } = box.getBoundingClientRect();
      if (display === 'inline' || display === 'contents') continue;
      const sideways = inked.some((ink) => ink.left < left - SLACK || ink.right > right + SLACK);
      const upOrDown = inked.some((ink) => ink.top < top - SLACK || ink.bottom > bottom + SLACK);
      outside ||= (sideways && overflowX !== 'auto') || (upOrDown && overflowY !== 'auto');
      const floats = position === 'absolute' && (pointerEvents === 'none' || right - left < 44);
      if (box === layer || floats || [overflowX, overflowY].includes('auto'))
        return { outside, plane: box };
    }
    return { outside, plane: layer };
  }

  const cross = (a: DOMRect, b: DOMRect) =>
    Math.min(a.right, b.right) - Math.max(a.left, b.left) > SLACK &&
    Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top) > SLACK;

  const faults = new Set<string>();
  const placed: { text: string; inked: DOMRect[]; plane: Element }[] = [];
  const walker = document.createTreeWalker(layer, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const node = walker.currentNode as Text;
    const element = node.parentElement;
    const text = node.data.trim().slice(0, 60);
    if (!text || ICON.test(text) || !element?.checkVisibility({ opacityProperty: true })) continue;
    if (element.closest(NOT_LAID_OUT_AS_TEXT)) continue;

    const overflows =
      element.scrollWidth > element.clientWidth || element.scrollHeight > element.clientHeight + 4;
    if (overflows && getComputedStyle(element).overflowX !== 'visible') {
      faults.add(`cut short: ${text}`);
      continue;
    }
    if (linesOf(node).length > 1 && !ADDRESS.test(node.data)) {
      for (const word of matches(node, WORD))
        if (word.lines.length > 1 && !word.afterSoftHyphen) faults.add(`broken word: ${word.text}`);
    }
    const inked = matches(node, /\S+/g).flatMap(({ lines }) => lines);
    const { outside, plane } = place(element, inked);
    if (outside) faults.add(`outside its box: ${text}`);
    for (const other of placed) {
      if (other.plane === plane && inked.some((a) => other.inked.some((b) => cross(a, b))))
        faults.add(`overlap: ${other.text} / ${text}`);
    }
    placed.push({ text, inked, plane });
  }
  return [...faults];
}
