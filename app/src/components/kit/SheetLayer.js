import BottomSheet, { BottomSheetScrollView, BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { Portal, PortalProvider } from '@gorhom/portal';
import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { useContext, useEffect, useState } from 'react';
import { BackHandler, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { FadeOut } from 'react-native-reanimated';
import { create } from 'zustand';
import { SHEET_MS } from '../../config/timing';
import { layout } from '../../styles/layout';
import { colours, space } from '../../styles/theme';

const OPENING = { duration: SHEET_MS };

const useOpenSheets = create(() => 0);

/** Where sheets are drawn: above its children, which a screen reader then passes over. */
export function SheetHost({ children }) {
  const covered = useOpenSheets((count) => count > 0);
  return (
    <GestureHandlerRootView>
      <PortalProvider>
        <View aria-hidden={covered} collapsable={false} style={layout.fill}>
          {children}
        </View>
      </PortalProvider>
    </GestureHandlerRootView>
  );
}

/** A portal passes no context on, and a sheet's hooks must know their screen. */
function ScreenPortal({ children }) {
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  return (
    <Portal>
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>{children}</NavigationRouteContext>
      </NavigationContext>
    </Portal>
  );
}

// The library's own handle and background announce themselves as sliders.
const Handle = () => <View style={styles.handle} />;
const Ground = ({ style }) => <View style={[style, styles.ground]} />;

/** A panel that is dragged down unless `locked`, or closed by Android's back button. */
export function SheetLayer({ topInset, panelStyle, scrim, locked, onClose, children }) {
  useEffect(() => {
    useOpenSheets.setState((count) => count + 1);
    return () => useOpenSheets.setState((count) => count - 1);
  }, []);
  useEffect(() => {
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => listener.remove();
  }, [onClose]);

  return (
    <ScreenPortal>
      <Animated.View
        aria-modal
        exiting={FadeOut.duration(SHEET_MS)}
        style={StyleSheet.absoluteFill}
      >
        {scrim}
        <BottomSheet
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          enablePanDownToClose={!locked}
          keyboardBlurBehavior="restore"
          animationConfigs={OPENING}
          topInset={topInset}
          handleComponent={Handle}
          backgroundComponent={Ground}
          backgroundStyle={panelStyle}
          onClose={onClose}
        >
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            {children}
          </BottomSheetScrollView>
        </BottomSheet>
      </Animated.View>
    </ScreenPortal>
  );
}

/**
 * An input that lifts its sheet above the keyboard. While it is typed in it keeps its own text,
 * because props reach a portal one render late and would move the cursor.
 */
export function SheetInput({ value, onChangeText, onBlur, ...props }) {
  const [typed, setTyped] = useState();
  return (
    <BottomSheetTextInput
      value={typed ?? value}
      onChangeText={(text) => {
        setTyped(text);
        onChangeText(text);
      }}
      onBlur={() => {
        setTyped(undefined);
        onBlur();
      }}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  ground: { pointerEvents: 'none' },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: space.s,
    borderRadius: 2,
    backgroundColor: colours.muted,
  },
});
