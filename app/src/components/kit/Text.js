import { wholeFigures } from '@seberang/domain/figures';
import { createContext, useContext } from 'react';
import { Text as NativeText, StyleSheet } from 'react-native';
import { BAR_TEXT_GROWTH, barType, colours, type } from '../../styles/theme';
import { inkOf } from '../../styles/variants';

const free = StyleSheet.create(type);
const inBar = StyleSheet.create(barType);

const IsCapped = createContext(false);

/** Wraps a bar that stays on screen, whose text grows less than the content's. */
export const CappedText = ({ children }) => <IsCapped value>{children}</IsCapped>;

/** `variant` names a size in the theme's type scale, and `heading` is a heading's level. */
export function Text({
  variant = 'body',
  colour = colours.heading,
  heading,
  style,
  children,
  ...props
}) {
  const capped = useContext(IsCapped);
  return (
    <NativeText
      {...(heading && { role: 'heading', 'aria-level': heading })}
      maxFontSizeMultiplier={capped ? BAR_TEXT_GROWTH : undefined}
      style={[(capped ? inBar : free)[variant], inkOf(colour), style]}
      {...props}
    >
      {typeof children === 'string' ? wholeFigures(children) : children}
    </NativeText>
  );
}

/** A supporting line. On a tinted ground, give it `colours.label`. */
export const Hint = (props) => <Text variant="small" colour={colours.secondary} {...props} />;
