import { fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { LengthField } from './length-field';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));

function renderField(error?: string) {
  return render(
    <LengthField
      label="Width"
      units="imperial"
      value="16"
      error={error}
      onChangeText={jest.fn()}
    />,
  );
}

test('selectTextOnFocus is off after the first keystroke', async () => {
  await renderField();
  await fireEvent.changeText(screen.getByLabelText('Width'), '1');
  expect(screen.getByLabelText('Width')).toHaveProp('selectTextOnFocus', false);
});

test('selectTextOnFocus is on again after a blur', async () => {
  await renderField();
  await fireEvent.changeText(screen.getByLabelText('Width'), '1');
  await fireEvent(screen.getByLabelText('Width'), 'blur');
  expect(screen.getByLabelText('Width')).toHaveProp('selectTextOnFocus', true);
});

test('an error is announced on iOS only, since Android reads the live region', async () => {
  const announceMessage = jest.spyOn(AccessibilityInfo, 'announceForAccessibilityWithOptions');
  await renderField('Enter a length');
  const messages = announceMessage.mock.calls.map(([message]) => message);
  expect(messages).toEqual(Platform.OS === 'ios' ? ['Enter a length'] : []);
});
