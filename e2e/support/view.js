/** How many of a locator's elements are wholly on the screen, with nothing lying over them. */
export const countInView = (locator) =>
  locator.evaluateAll(
    (elements) =>
      elements.filter((element) => {
        const { left, right, top, bottom } = element.getBoundingClientRect();
        const showsAt = (y) => element.contains(document.elementFromPoint((left + right) / 2, y));
        return showsAt(top + 1) && showsAt(bottom - 1);
      }).length,
  );

export const isCutShort = (locator) =>
  locator.evaluate(
    ({ scrollWidth, clientWidth, scrollHeight, clientHeight }) =>
      scrollWidth > clientWidth + 1 || scrollHeight > clientHeight + 1,
  );
