// What can be wrong with a page, each as a list that should be empty.
import assert from 'node:assert/strict';
import axe from 'axe-core';

const WCAG_21_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];

export async function axeFaults(page) {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  const { violations, passes } = await page.evaluate(async (tags) => {
    const found = await window.axe.run({ runOnly: tags, resultTypes: ['violations'] });
    return { violations: found.violations, passes: found.passes.length };
  }, WCAG_21_AA);
  assert.ok(passes > 0);
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`),
  );
}

/** Runs in the page: text that is off the screen or cut, and targets too small for a thumb. */
export function layoutFaults() {
  const shown = (selector) =>
    [...document.querySelectorAll(selector)].filter(
      (one) => one.checkVisibility() && !one.closest('[aria-hidden="true"]'),
    );
  const texts = shown('[dir="auto"]');
  const spilling = texts.filter((one) => {
    const { left, right } = one.getBoundingClientRect();
    return left < 0 || right > innerWidth;
  });
  const small = shown('[role="button"], [role="radio"], [role="tab"], input').filter((one) => {
    const { width, height } = one.getBoundingClientRect();
    return Math.min(width, height) < 43.5;
  });
  const isSplit = (node, word) => {
    const range = new Range();
    range.setStart(node, word.index);
    range.setEnd(node, word.index + word[0].length);
    return new Set([...range.getClientRects()].map(({ top }) => top)).size > 1;
  };
  // Plates and addresses, which can be longer than any line, are not words. A figure is one word.
  const words =
    /(?<!\S)[A-Z]?[a-z]+(?![\w@])|RM\s[\d,.]+|\b\d\d?\s[A-Z][a-z]{2,3}\b|\b01\d-\S+\s\d+/g;
  const split = texts
    .flatMap((one) => [...one.childNodes].filter((node) => node instanceof Text))
    .flatMap((node) => [...node.data.matchAll(words)].filter((word) => isSplit(node, word)));
  return [
    ...[...spilling, ...small].map((one) => `does not fit: ${one.ariaLabel ?? one.textContent}`),
    ...split.map((word) => `"${word}" is split in: ${word.input}`),
  ];
}

/** Runs in the page: all that is shown or spoken, but for a toast, which is worded only once. */
export function allThatIsSaid() {
  const said = [...document.body.querySelectorAll('*')]
    .filter((one) => one.checkVisibility() && !one.closest('[inert], [data-testid="toast"]'))
    .flatMap((one) => [
      ...['aria-label', 'placeholder', 'title', 'alt'].map((name) => one.getAttribute(name)),
      one.type !== 'password' && one.value,
      ...[...one.childNodes].filter((node) => node instanceof Text).map(({ data }) => data),
    ]);
  return [document.title, ...said].filter(Boolean).map(String);
}
