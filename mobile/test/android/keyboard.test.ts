import {act, fireEvent, screen, within} from '@testing-library/react-native';
import {DeviceEventEmitter} from 'react-native';

import {KeyboardInsetView} from '@bhunadi/mobile/src/components/layout/KeyboardInsetView';
import {
  openFieldForm,
  openSignIn,
  requestCode,
} from '@bhunadi/mobile/test/app/openScreen';
import {tapControl} from '@bhunadi/mobile/test/app/userActions';

const WINDOW_HEIGHT = 800;
const KEYBOARD_HEIGHT = 300;

const openKeyboard = () =>
  act(() =>
    DeviceEventEmitter.emit('keyboardDidShow', {
      endCoordinates: {screenY: WINDOW_HEIGHT - KEYBOARD_HEIGHT},
    }),
  );

const closeKeyboard = () =>
  act(() => DeviceEventEmitter.emit('keyboardDidHide'));

/** Sends the layout event to the root view of the screen or dialog that shows `text`, and returns that view. */
const layOutRootView = (text: string) => {
  const [view] = screen
    .UNSAFE_getAllByType(KeyboardInsetView)
    .findLast(element => within(element).queryByText(text))
    .findAllByType('View');
  fireEvent(view, 'layout', {nativeEvent: {layout: {height: WINDOW_HEIGHT}}});
  return view;
};

beforeEach(() => {
  closeKeyboard();
});

test('a screen is padded by the height of the keyboard', async () => {
  await openFieldForm();

  openKeyboard();

  expect(layOutRootView('Save')).toHaveStyle({paddingBottom: KEYBOARD_HEIGHT});
});

test('a full-screen dialog is padded by the height of the keyboard', async () => {
  await openFieldForm();
  await tapControl('Crop: Choose');

  openKeyboard();

  expect(layOutRootView('Wheat')).toHaveStyle({paddingBottom: KEYBOARD_HEIGHT});
});

test('the code step is padded for a keyboard that opened in the email step', async () => {
  await openSignIn();
  openKeyboard();

  await requestCode();

  expect(layOutRootView('6-digit code')).toHaveStyle({
    paddingBottom: KEYBOARD_HEIGHT,
  });
});

test('closing the keyboard removes the padding', async () => {
  await openFieldForm();
  openKeyboard();

  closeKeyboard();

  expect(layOutRootView('Save')).toHaveStyle({paddingBottom: 0});
});
