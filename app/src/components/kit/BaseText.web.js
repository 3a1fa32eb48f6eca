import { createContext, useContext } from 'react';
import { StyleSheet, Text } from 'react-native';

const IsNested = createContext(false);

/**
 * react-native-web's Text sets up layout events and a touch responder for every line. Most lines are
 * only words and a style, and for those this draws the same element without them.
 */
export function BaseText({ style, maxFontSizeMultiplier, children, ...props }) {
  if (useContext(IsNested) || typeof children === 'object' || Object.keys(props).length) {
    return (
      <Text style={style} {...props}>
        <IsNested value>{children}</IsNested>
      </Text>
    );
  }
  const [className, inline] = StyleSheet([styles.words, style]);
  return (
    <div dir="auto" className={className} style={inline}>
      {children}
    </div>
  );
}

const styles = StyleSheet.create({
  words: {
    boxSizing: 'border-box',
    position: 'relative',
    textAlign: 'left',
    whiteSpace: 'pre-wrap',
    wordWrap: 'break-word',
  },
});
