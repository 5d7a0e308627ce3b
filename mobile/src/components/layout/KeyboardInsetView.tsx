import {useState, useSyncExternalStore, type ReactNode} from 'react';
import {Keyboard, View, type ViewProps} from 'react-native';

const subscribeToKeyboard = (listener: () => void): (() => void) => {
  const subscriptions = [
    Keyboard.addListener('keyboardDidShow', listener),
    Keyboard.addListener('keyboardDidHide', listener),
  ];
  return () => subscriptions.forEach(subscription => subscription.remove());
};

/** Returns Infinity while the keyboard is closed. */
const getKeyboardTop = (): number =>
  (Keyboard.isVisible() && Keyboard.metrics()?.screenY) || Infinity;

type Props = Pick<ViewProps, 'children' | 'style'> & {
  /** The bottom padding while the keyboard is closed. */
  bottomInset: number;
};

/**
 * Keeps `children` above the keyboard. It must start at the top of the window.
 * Replaces KeyboardAvoidingView, which ignores a keyboard that was open before it mounted.
 */
export const KeyboardInsetView = ({
  children,
  style,
  bottomInset,
}: Props): ReactNode => {
  const keyboardTop = useSyncExternalStore(subscribeToKeyboard, getKeyboardTop);
  const [height, setHeight] = useState(0);
  const paddingBottom = Math.max(height - keyboardTop, bottomInset);

  return (
    <View
      onLayout={event => setHeight(event.nativeEvent.layout.height)}
      style={[style, {paddingBottom}]}>
      {children}
    </View>
  );
};
