// Reading a rendered tree as a screen reader would. Walking it once, and leaving out what is hidden,
// is many times quicker than asking of each element whether it is hidden.

const isHidden = ({ props }) =>
  props['aria-hidden'] ||
  props.accessibilityElementsHidden ||
  props.importantForAccessibility === 'no-hide-descendants';

/** The native elements under `node` that pass `test` and are not hidden. */
export function shown(node, test) {
  if (typeof node === 'string') return [];
  const native = typeof node.type === 'string';
  if (native && isHidden(node)) return [];
  const below = node.children.flatMap((child) => shown(child, test));
  return native && test(node) ? [node, ...below] : below;
}

const wordsOf = (node) => (typeof node === 'string' ? node : node.children.map(wordsOf).join(''));

export const textIn = (node) =>
  shown(node, ({ type }) => type === 'Text')
    .map(wordsOf)
    .join('\n');

export const nameOf = ({ props }) => props.accessibilityLabel ?? props['aria-label'];
