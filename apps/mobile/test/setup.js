// Each library with native code is replaced by the mock that it ships.
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('@gorhom/bottom-sheet', () => require('@gorhom/bottom-sheet/mock'));
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));

// Reanimated's mock, which expo-router's testing library also installs, lacks these two exports.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => true,
  LayoutAnimationConfig: ({ children }) => children,
}));

// React Native's mock reports 200% text, which would select the large-text layouts.
beforeEach(() => {
  const size = { width: 393, height: 852, scale: 3, fontScale: 1 };
  require('react-native').Dimensions.set({ window: size, screen: size });
});
