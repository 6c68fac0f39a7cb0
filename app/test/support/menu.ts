import { fireEvent, screen } from '@testing-library/react-native';
import { ActionSheetIOS, Platform } from 'react-native';
import { eventually } from './phone';
import { press } from './press';

/** Presses the button that opens an action menu, and chooses from it. */
export async function chooseFromMenu(opener, item) {
  const sheet = jest.spyOn(ActionSheetIOS, 'showActionSheetWithOptions').mockImplementation();
  await press(opener);
  if (Platform.OS === 'ios') {
    const [{ options }, onChoice] = sheet.mock.lastCall;
    expect(options).toContain(item);
    return onChoice(options.indexOf(item));
  }
  await eventually(() => screen.getByLabelText(item));
  // The library's own sheet ignores taps while it slides.
  const entry = screen.getByLabelText(item);
  await eventually(async () => {
    if (screen.queryAllByLabelText(item).includes(entry)) await fireEvent.press(entry);
    expect(screen.queryAllByLabelText(item).includes(entry)).toBe(false);
  });
}
