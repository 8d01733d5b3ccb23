import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import {
  useKeyboardHandler,
  type NativeEvent,
} from 'react-native-keyboard-controller';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/**
 * The last child of a bar at the bottom of a screen. It keeps the bar above the keyboard or the home
 * indicator. Unlike a KeyboardAvoidingView, it needs no offset for the header and the Offline banner.
 */
export function KeyboardSpacer() {
  const insets = useSafeAreaInsets();
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const keyboardHeight = useSharedValue(0);

  const trackKeyboard = (event: NativeEvent) => {
    'worklet';
    keyboardHeight.set(event.height);
  };
  useKeyboardHandler(
    {
      onMove: trackKeyboard,
      onInteractive: trackKeyboard,
      onEnd: trackKeyboard,
    },
    [],
  );

  // The keyboard's height starts at the window's bottom edge, and the tab bar includes the bottom inset.
  const heightStyle = useAnimatedStyle(() => ({
    height:
      tabBarHeight === undefined
        ? Math.max(keyboardHeight.get(), insets.bottom)
        : Math.max(keyboardHeight.get() - tabBarHeight, 0),
  }));
  return <Animated.View style={heightStyle} />;
}
