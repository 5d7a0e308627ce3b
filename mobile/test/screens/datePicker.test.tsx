import {fireEvent, render, screen} from '@testing-library/react-native';
import {TextInput} from 'react-native';

import {LANGUAGES} from '@bhunadi/common/src/languages';
import {TestDatePicker} from '@bhunadi/mobile/src/screens/SoilTestScreen/components/TestDatePicker';
import {i18n} from '@bhunadi/mobile/src/translations/i18n';
import {advanceTime, tapControl} from '@bhunadi/mobile/test/app/userActions';

jest.useFakeTimers({now: new Date(2026, 5, 15, 12)});

const renderPicker = async (language: string) => {
  const onSelect = jest.fn();
  await i18n.changeLanguage(language);
  render(
    <TestDatePicker
      selectedValue={null}
      onSelect={onSelect}
      onClose={() => {}}
    />,
  );
  await advanceTime();
  return onSelect;
};

/** The calendar renders no month until it has a size. */
const layOutCalendar = async () => {
  screen
    .UNSAFE_getAllByType('View')
    .filter(view => view.props.onLayout)
    .forEach(view =>
      fireEvent(view, 'layout', {
        nativeEvent: {layout: {width: 360, height: 500}},
      }),
    );
  await advanceTime();
};

test.each(LANGUAGES)(
  'in %s, digits typed without separators select their date',
  async language => {
    const onSelect = await renderPicker(language);
    await tapControl(i18n.t('datePicker.typeDate'));

    fireEvent.changeText(screen.UNSAFE_getByType(TextInput), '01032026');
    await tapControl(i18n.t('general.done'));

    expect(onSelect).toHaveBeenCalledWith('2026-03-01');
  },
);

test('a tap on today in the calendar selects it', async () => {
  const onSelect = await renderPicker('en');
  await layOutCalendar();

  fireEvent.press(screen.getByTestId('react-native-paper-dates-day-2026-5-15'));
  await tapControl('Done');

  expect(onSelect).toHaveBeenCalledWith('2026-06-15');
});
