import { TextInput } from 'react-native';

/** Makes focus and touch in the preview behave as they do on a device. */
export function emulateDeviceInput(): void {
  // react-native-web does not implement this method of React Native.
  Object.assign(TextInput.State, {
    currentlyFocusedInput: () => document.querySelector('input:focus'),
  });

  // Pressing a button does not blur the focused input.
  document.addEventListener('mousedown', (event) => {
    if ((event.target as Element).closest('button')) event.preventDefault();
  });

  // Releasing a long press does not click the menu backdrop that opened above the pressed view.
  document.addEventListener('touchend', (event) => {
    const isCovered = (event.target as Element).closest('[aria-hidden="true"] button') !== null;
    if (isCovered && event.cancelable) event.preventDefault();
  });
}
