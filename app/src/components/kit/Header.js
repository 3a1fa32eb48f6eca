import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useText } from '../../stores/language';
import { layout } from '../../styles/layout';
import { colours, radius, space, TOUCH_TARGET } from '../../styles/theme';
import { IconButton } from './Button';
import { Gradient } from './Gradient';
import { useGutter } from './measures';
import { Text } from './Text';

/** Colours for an icon button on navy or orange. */
export const onDark = { colour: colours.onDark, ground: colours.veil };

const useHeaderBox = (gap) => [useGutter(), { paddingTop: useSafeAreaInsets().top + gap }];

/** A back button, a `title` and an optional `action`, for a screen above the tabs. `dark` is for navy. */
export function BackHeader({ title, dark, action, children }) {
  const text = useText();
  const navigation = useNavigation();
  return (
    <View style={[useHeaderBox(space.s), styles.header]}>
      <View style={layout.row}>
        <IconButton
          icon="arrow-left"
          label={text.back}
          onPress={navigation.goBack}
          {...(dark ? onDark : { ground: colours.track })}
        />
        <View style={layout.fill}>
          {title && (
            <Text
              variant="lead"
              heading={1}
              colour={dark ? colours.onDark : colours.heading}
              style={layout.centreText}
            >
              {title}
            </Text>
          )}
        </View>
        <View style={styles.action}>{action}</View>
      </View>
      {children}
    </View>
  );
}

const Title = ({ title, action, colour }) => (
  <View style={[layout.row, styles.title]}>
    <Text variant="title" heading={1} colour={colour} style={layout.fill}>
      {title}
    </Text>
    {action}
  </View>
);

/** The left-aligned big `title` of a tab, with an optional `action`. */
export const TitleHeader = (props) => (
  <View style={[useHeaderBox(space.m), styles.header]}>
    <Title {...props} />
  </View>
);

/** The orange header with rounded lower corners: a `title`, an `action` and children below. */
export const BrandHeader = ({ children, ...props }) => (
  <Gradient name="action" style={[useHeaderBox(space.m), styles.brand]}>
    <Title colour={colours.onDark} {...props} />
    {children}
  </Gradient>
);

const styles = StyleSheet.create({
  header: { gap: space.s, paddingBottom: space.s },
  title: { minHeight: TOUCH_TARGET },
  action: { minWidth: TOUCH_TARGET },
  brand: {
    paddingBottom: space.gutter,
    borderBottomLeftRadius: radius.header,
    borderBottomRightRadius: radius.header,
  },
});
