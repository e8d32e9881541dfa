import { fireEvent, screen, within } from '@testing-library/react-native';

export async function pressButton(name: string | RegExp) {
  await fireEvent.press(await screen.findByRole('button', { name }));
}

export async function fillField(label: string, text: string) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function selectOption(groupLabel: string, name: string) {
  const group = await screen.findByLabelText(groupLabel);
  await fireEvent.press(within(group).getByRole('radio', { name }));
}
