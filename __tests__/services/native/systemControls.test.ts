import { Appearance } from 'react-native';

import { createNativeSystemControls } from '@services/native/systemControls';

let mockIsKeptAwake = false;

jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: () => (mockIsKeptAwake = true),
  deactivateKeepAwake: () => (mockIsKeptAwake = false),
}));

const system = createNativeSystemControls();

test.each([true, false])('sets keep-awake to %s', isEnabled => {
  mockIsKeptAwake = !isEnabled;

  system.setKeepAwake(isEnabled);

  expect(mockIsKeptAwake).toBe(isEnabled);
});

test.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
] as const)('maps the colour scheme %s to %s', (colorScheme, expected) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  system.setColorScheme(colorScheme);

  expect(setColorScheme).toHaveBeenLastCalledWith(expected);
});
