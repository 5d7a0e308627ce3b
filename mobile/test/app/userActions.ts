import {act, fireEvent, screen, within} from '@testing-library/react-native';
import {DeviceEventEmitter, Modal, StyleSheet, TextInput} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {fireGestureHandler} from 'react-native-gesture-handler/jest-utils';

import {Card} from '@bhunadi/mobile/src/components/Card';

const PRESSABLE_ROLE = /^(button|checkbox|link|radio|tab)$/;

/** Without a duration, runs the work that needs no timer. */
export const advanceTime = (durationMs = 0) =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));

/** The analysis queue and the restore refresh the lists at most twice a second. */
export const waitForListRefresh = () => advanceTime(500);

const findOpenDialog = () => screen.UNSAFE_queryAllByType(Modal).at(-1);

/** Returns queries for the elements that the user can reach: an open dialog covers the screen. */
export const getActiveWindow = () => {
  const dialog = findOpenDialog();
  return dialog ? within(dialog) : screen;
};

/** Finds the control by its role and name, as TalkBack does. */
export const getControl = (name: string | RegExp) =>
  getActiveWindow().getByRole(PRESSABLE_ROLE, {name});

export const tapControl = async (name: string | RegExp) => {
  fireEvent.press(getControl(name));
  await advanceTime();
};

export const tapControls = async (...names: (string | RegExp)[]) => {
  for (const name of names) {
    await tapControl(name);
  }
};

/** Both taps arrive before the next render, as on a phone whose JavaScript thread is busy. */
export const doubleTapControl = async (name: string) => {
  const control = getControl(name);
  act(() => {
    fireEvent.press(control);
    fireEvent.press(control);
  });
  await advanceTime();
};

export const getInput = (label: string) =>
  getActiveWindow().getByLabelText(label);

/** Replaces the input's text in one change, as a paste does. */
export const enterText = async (label: string, text: string) => {
  fireEvent.changeText(getInput(label), text);
  await advanceTime();
};

/** Android sends the event to an open dialog instead of the activity. */
export const pressSystemBack = async () => {
  const dialog = findOpenDialog();
  if (dialog) {
    fireEvent(dialog, 'requestClose');
  } else {
    act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  }
  await advanceTime();
};

/** FlashList recycles its rows, so only their offsets give the order that the user sees. */
const getRowOffset = element =>
  StyleSheet.flatten(element.props.style)?.top ??
  (element.parent ? getRowOffset(element.parent) : 0);

export const listTextsInOrder = elements =>
  elements
    .toSorted((first, second) => getRowOffset(first) - getRowOffset(second))
    .map(element => element.props.children);

export const listHeadings = () =>
  listTextsInOrder(getActiveWindow().getAllByRole('heading'));

/** Returns the title of the open dialog, or else that of the screen. */
export const getTitle = () => listHeadings()[0];

/** Returns queries for the content of the card that has `title`. */
export const getCard = (title: string) =>
  within(
    screen
      .UNSAFE_getAllByType(Card)
      .findLast(card => card.props.title === title),
  );

/** Gesture recognition is native, so this sends the events of a finished left swipe. */
export const swipeRowLeft = async (name: string, distance = 120) => {
  const detector = screen
    .UNSAFE_getAllByType(GestureDetector)
    .find(row => within(row).queryByText(name));
  act(() =>
    fireGestureHandler(detector.props.gesture, [{translationX: -distance}]),
  );
  await advanceTime();
};

/** Types DD/MM/YYYY dates into the open calendar's inputs, and confirms them. */
export const typeCalendarDates = async (...dates: string[]) => {
  await tapControl('Type the date');
  for (const [index, date] of dates.entries()) {
    fireEvent.changeText(
      getActiveWindow().UNSAFE_getAllByType(TextInput)[index],
      date,
    );
    await advanceTime();
  }
  await tapControl('Done');
};
