// What every screen must pass, in any state. With SCREENSHOTS set to a folder, it saves a picture of each.
import { AxeBuilder } from "@axe-core/playwright";
import { expect } from "@playwright/test";

const EVERY_WINDOW = ["light", "dark"].flatMap((colorScheme) =>
  [320, 390, 1366].map((width) => [colorScheme, width]),
);

/** An ordinary run tries a state in the windows given, and one with EVERY_WINDOW set in all of them. */
export function windowsOf(...some) {
  return (process.env.EVERY_WINDOW ? EVERY_WINDOW : some).map(
    ([colorScheme, width]) => ({
      label: `${colorScheme}-${width}`,
      options: {
        colorScheme,
        viewport: { width, height: { 320: 640, 390: 844, 1366: 768 }[width] },
      },
    }),
  );
}

function measure() {
  const shown = (selector) =>
    [...document.querySelectorAll(selector)].filter(
      (element) =>
        element.checkVisibility() && !element.closest("[aria-hidden=true]"),
    );
  const controls = shown(
    "button, input, textarea, [role=radio], [role=tab], [role=switch]",
  );
  const texts = shown("[dir=auto]:not(input, textarea)");
  const name = (element) =>
    element.getAttribute("aria-label") ?? element.textContent;
  const scrollsSideways = (element) =>
    element.closest("[role=radiogroup]")?.scrollWidth > innerWidth - 40;
  // A longer word, such as an address, may have no choice.
  const brokenWords = (text) =>
    [...text.childNodes]
      .filter((node) => node.nodeType === Node.TEXT_NODE)
      .flatMap((node) =>
        [
          ...node.data.matchAll(
            /(?<![\p{L}\d@.])[\p{L}\d:]{2,11}(?![\p{L}\d@])/gu,
          ),
        ]
          .filter(({ 0: word, index }) => {
            const range = new Range();
            range.setStart(node, index);
            range.setEnd(node, index + word.length);
            return range.getClientRects().length > 1;
          })
          .map(([word]) => word),
      );
  return {
    tooSmall: controls
      .filter(
        (control) => Math.min(control.offsetWidth, control.offsetHeight) < 44,
      )
      .map(name),
    offScreen: [...controls, ...texts]
      .filter(
        (element) =>
          element.getBoundingClientRect().right > innerWidth &&
          !scrollsSideways(element),
      )
      .map(name),
    brokenWords: texts.flatMap(brokenWords),
  };
}

export const lookingAt =
  (folder, { onlyFit = false } = {}) =>
  async ({ page }, name) => {
    if (process.env.SCREENSHOTS)
      await page.screenshot({
        path: `${process.env.SCREENSHOTS}/${folder}/${name}.png`,
      });
    const { violations } = onlyFit
      ? { violations: [] }
      : // The app has no frames, so axe needs no second page in which to gather their results.
        await new AxeBuilder({ page })
          .setLegacyMode()
          .options({ resultTypes: ["violations"] })
          .analyze();
    const grave = violations
      .filter(({ impact }) => impact === "serious" || impact === "critical")
      .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
    expect
      .soft({ grave, ...(await page.evaluate(measure)) }, name)
      .toEqual({ grave: [], tooSmall: [], offScreen: [], brokenWords: [] });
  };
