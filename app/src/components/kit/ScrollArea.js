import { createContext, useContext, useImperativeHandle, useRef } from 'react';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { layout } from '../../styles/layout';
import { space } from '../../styles/theme';
import { useGutter } from './measures';
import { usePullToRefresh } from './Refresh';

const KEYBOARD_AT_LEAST = 100;

const Reveal = createContext(() => {});

/** Returns `reveal(ref)`, which scrolls that view to the top of the screen's content. */
export const useReveal = () => useContext(Reveal);

/** Gives a control that is not a text input a `focus()`, which scrolls to it. */
export function ScrollTarget({ ref, children }) {
  const view = useRef(null);
  const reveal = useReveal();
  useImperativeHandle(ref, () => ({ focus: () => reveal(view) }));
  return (
    <View ref={view} collapsable={false} style={layout.tightStack}>
      {children}
    </View>
  );
}

/**
 * A screen's scrolling content. Pulling it down refreshes its `resource`. `readOnly` content has no
 * control in it, so the area itself takes the keyboard's focus.
 */
export function ScrollArea({ resource, readOnly, children }) {
  const scroll = useRef(null);
  const content = useRef(null);
  const revealed = useRef(null);
  const height = useRef(0);
  const animated = !useReducedMotion();

  function reveal(view) {
    revealed.current = view;
    view?.current?.measureLayout(content.current, (_, y) =>
      scroll.current?.scrollTo({ y: Math.max(0, y - space.m), animated }),
    );
  }

  // The keyboard opens after the field has the focus, and takes its room from this view.
  function revealIfShrunk({ nativeEvent }) {
    if (nativeEvent.layout.height < height.current - KEYBOARD_AT_LEAST) reveal(revealed.current);
    height.current = nativeEvent.layout.height;
  }

  return (
    <ScrollView
      ref={scroll}
      tabIndex={readOnly ? 0 : undefined}
      style={layout.fill}
      contentContainerStyle={styles.grow}
      keyboardShouldPersistTaps="handled"
      refreshControl={usePullToRefresh(resource)}
      onLayout={Platform.OS === 'web' ? undefined : revealIfShrunk}
    >
      <View ref={content} collapsable={false} style={[styles.content, useGutter()]}>
        <Reveal value={reveal}>{children}</Reveal>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  content: { flexGrow: 1, gap: space.l, paddingTop: space.s, paddingBottom: space.gutter },
});
