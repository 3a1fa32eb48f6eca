const ROW = 200;
const VIEWPORT = { width: 390, height: 800 };

/** Jest lays nothing out, so this tells a list its sizes, and then scrolls it to its end. */
export function scrollToEnd(list, fire) {
  const { width } = VIEWPORT;
  const height = ROW * list.props.data.length;
  fire(list, 'layout', { nativeEvent: { layout: VIEWPORT } });
  fire(list, 'contentSizeChange', width, height);
  for (const { props } of list.findAll((node) => node.props.onCellLayout && node.props.cellKey)) {
    const layout = { x: 0, y: ROW * props.index, width, height: ROW };
    props.onCellLayout({ nativeEvent: { layout } }, props.cellKey, props.index);
  }
  const contentOffset = { x: 0, y: height - VIEWPORT.height };
  fire(list, 'scroll', {
    nativeEvent: { contentOffset, contentSize: { width, height }, layoutMeasurement: VIEWPORT },
  });
}
