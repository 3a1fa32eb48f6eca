let watcher;

/**
 * Lets `watch(props)` replace some of every Input's props, such as `onChangeText`, as each is
 * called. Returns a stop function.
 */
export function watchTyping(watch) {
  watcher = watch;
  return () => void (watcher = undefined);
}

/** An Input's handlers for what is typed and for Enter, by way of whoever is watching. */
export function typingHandlers(props) {
  const handler = (name) => (value) => (watcher?.(props) ?? props)[name]?.(value);
  return { onChangeText: handler('onChangeText'), onSubmitEditing: handler('onSubmitEditing') };
}
