interface LayoutRules {
  minTouchSize: number;
  /** Names and notes, which may end in an ellipsis. The app's own text may not. */
  userTexts: string[];
}

/**
 * Lists what is clipped, overlapping, unlabeled or too small to tap. It runs in the page, so it may
 * use nothing from outside its own body.
 */
export function findLayoutFaults({ minTouchSize, userTexts }: LayoutRules): string[] {
  const TOLERANCE = 1;
  /** A line may end at a hyphen or a slash, unless that is inside a measurement. */
  const WORD_PATTERN = /[^ \n]*\d['"°/][^ \n]*|[^ \n\-–—/]+/g;
  const CONTROL_SELECTOR = ['button', 'link', 'tab', 'radio', 'switch', 'slider']
    .map((role) => `[role=${role}]`)
    .join();

  interface Word {
    text: string;
    element: Element;
    /** One for each line that the word is on. */
    boxes: DOMRect[];
  }

  function listAncestors(element: Element): Element[] {
    return element.parentElement ? [element, ...listAncestors(element.parentElement)] : [element];
  }

  function isShown(element: Element): boolean {
    const { top, bottom, width } = element.getBoundingClientRect();
    const isVisible = element.checkVisibility({ opacityProperty: true, visibilityProperty: true });
    return isVisible && width > 0 && bottom > 0 && top < window.innerHeight;
  }

  function listWords(): Word[] {
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    const words: Word[] = [];
    for (let node = walker.nextNode(); node; node = walker.nextNode()) {
      const element = node.parentElement;
      if (!element || !isShown(element)) continue;
      for (const { 0: text, index } of (node.textContent ?? '').matchAll(WORD_PATTERN)) {
        const range = document.createRange();
        range.setStart(node, index);
        range.setEnd(node, index + text.length);
        words.push({ text, element, boxes: [...range.getClientRects()] });
      }
    }
    return words;
  }

  /** A row that scrolls sideways does not clip, and `isTruncated` judges an ellipsis. */
  function isClipped({ element, boxes }: Word): boolean {
    for (const ancestor of listAncestors(element)) {
      const { overflowX, textOverflow } = getComputedStyle(ancestor);
      if (overflowX === 'auto' || textOverflow === 'ellipsis') return false;
      const isContainer = overflowX === 'hidden' || ancestor.matches(CONTROL_SELECTOR);
      const { left, right } = ancestor.getBoundingClientRect();
      const isOutside = (box: DOMRect) =>
        box.left < left - TOLERANCE || box.right > right + TOLERANCE;
      if (isContainer && boxes.some(isOutside)) return true;
    }
    return false;
  }

  function isTruncated(element: Element): boolean {
    const { scrollWidth, clientWidth, scrollHeight, clientHeight } = element;
    return (
      getComputedStyle(element).textOverflow === 'ellipsis' &&
      !userTexts.includes(element.textContent) &&
      (scrollWidth > clientWidth + TOLERANCE || scrollHeight > clientHeight + 2 * TOLERANCE)
    );
  }

  /** Toasts, hidden screens and scrolling content share space with other text by design. */
  function findLayer(element: Element): Element | undefined {
    return listAncestors(element).find((ancestor) => {
      const { overflowY, textOverflow } = getComputedStyle(ancestor);
      return (
        overflowY === 'auto' ||
        textOverflow === 'ellipsis' ||
        ancestor.matches('[role=alert], [aria-hidden=true]')
      );
    });
  }

  /** Lines of text have leading that neighbors may share, so only their middles count. */
  function areOverlapping(first: DOMRect, second: DOMRect): boolean {
    const width = Math.min(first.right, second.right) - Math.max(first.left, second.left);
    const height = Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top);
    return width > TOLERANCE && height > Math.min(first.height, second.height) / 3;
  }

  function listOverlaps(words: Word[]): string[] {
    const boxes = words.flatMap(({ text, element, boxes }) =>
      boxes.map((box) => ({ text, box, layer: findLayer(element) })),
    );
    return boxes.flatMap((first, index) =>
      boxes
        .slice(index + 1)
        .filter((second) => second.layer === first.layer && areOverlapping(first.box, second.box))
        .map((second) => `"${first.text}" overlaps "${second.text}"`),
    );
  }

  function listControlFaults(control: Element): string[] {
    const name = control.ariaLabel ?? control.textContent;
    const { width, height } = control.getBoundingClientRect();
    if (name === '') return [`A ${control.role} has no label`];
    return Math.min(width, height) < minTouchSize - 0.5
      ? [`"${name}" is ${Math.round(width)} × ${Math.round(height)} points`]
      : [];
  }

  const words = listWords();
  const elements = [...new Set(words.map(({ element }) => element))];
  return [
    ...words.filter(isClipped).map(({ text }) => `"${text}" is clipped`),
    ...words.filter(({ boxes }) => boxes.length > 1).map(({ text }) => `"${text}" is split`),
    ...elements.filter(isTruncated).map(({ textContent }) => `"${textContent}" is truncated`),
    ...listOverlaps(words),
    ...[...document.querySelectorAll(CONTROL_SELECTOR)].filter(isShown).flatMap(listControlFaults),
  ];
}
