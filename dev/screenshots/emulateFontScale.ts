interface ScalingProps {
  allowFontScaling?: boolean;
  maxFontSizeMultiplier?: number;
}

interface Fiber {
  memoizedProps: ScalingProps | null;
  return: Fiber | null;
}

/**
 * Scales text as a phone's text size setting does. It runs in the page, so it may not refer to
 * anything outside its body. react-native-web drops `ScalingProps`, so they are read from React.
 */
export function emulateFontScale(fontScale: number): void {
  const scaledElements = new WeakSet<Element>();

  function getElementScale(element: Element): number {
    const fiberEntry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'));
    for (let fiber: Fiber | null = fiberEntry?.[1]; fiber; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return Math.min(fontScale, maxFontSizeMultiplier);
    }
    return fontScale;
  }

  function scaleNewElements(): void {
    // Every size is read before any is written, so that nested text is not scaled twice.
    const measurements = [
      ...document.querySelectorAll<HTMLElement>('[dir=auto], [dir=auto] span, input, textarea'),
    ]
      .filter((element) => !scaledElements.has(element))
      .filter((element) => element.tagName !== 'SPAN' || element.style.fontSize !== '')
      .map((element) => {
        const { fontSize, lineHeight } = getComputedStyle(element);
        return { element, fontSize: parseFloat(fontSize), lineHeight: parseFloat(lineHeight) };
      });
    for (const { element, fontSize, lineHeight } of measurements) {
      const scale = getElementScale(element);
      scaledElements.add(element);
      element.style.fontSize = `${fontSize * scale}px`;
      if (lineHeight) element.style.lineHeight = `${lineHeight * scale}px`;
    }
  }

  new MutationObserver(scaleNewElements).observe(document, { childList: true, subtree: true });
}
