import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { colours, space } from '../../styles/theme';
import { Icon } from './Icon';
import { CappedText, Text } from './Text';
import { Touchable } from './Touchable';

/** The navigator's `tabBar`. Each tab's options give its `title` and `icon`. */
export const TabBar = ({ state, descriptors, navigation, insets }) => (
  // As with a screen, Tab must not reach it from the screen above.
  <View
    role="tablist"
    inert={!useIsFocused()}
    style={[styles.bar, { paddingBottom: insets.bottom }]}
  >
    {state.routes.map((route, index) => {
      const { title, icon } = descriptors[route.key].options;
      const selected = index === state.index;
      return (
        <Touchable
          key={route.key}
          role="tab"
          aria-label={title}
          aria-selected={selected}
          onPress={() => navigation.navigate(route.name, route.params)}
          style={[layout.centre, styles.tab]}
        >
          <Icon name={icon} size={26} colour={selected ? colours.brand : colours.fieldBorder} />
          <CappedText>
            <Text variant="caption" colour={selected ? colours.accent : colours.secondary}>
              {title}
            </Text>
          </CappedText>
          {selected && <View style={styles.mark} />}
        </Touchable>
      );
    })}
  </View>
);

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    justifyContent: 'center',
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colours.muted,
    backgroundColor: colours.card,
  },
  tab: { flex: 1, maxWidth: 200, gap: 2, paddingVertical: space.s },
  mark: {
    position: 'absolute',
    top: 0,
    width: 32,
    height: 3,
    borderRadius: 2,
    backgroundColor: colours.brand,
  },
});
