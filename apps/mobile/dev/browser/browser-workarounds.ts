// Makes the web builds of native libraries behave as they do on a phone.
import { TextInput } from 'react-native';
import Svg, { Path } from 'react-native-svg';

/** A browser scrolls even a clipped view to show a focused input, which shifts a sheet that is still rising. */
function resetClippedScroll({ target }: Event): void {
  if (target instanceof Element && getComputedStyle(target).overflow === 'hidden') target.scrollTop = 0;
}

/** The body map sets these two props, and react-native-svg turns them into invalid DOM attributes. */
function omitNativeProps(props: object): object {
  return { ...props, accessible: undefined, onPress: undefined };
}

export function applyBrowserWorkarounds(): void {
  // BottomSheetTextInput calls this function, which react-native-web lacks.
  Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });
  document.addEventListener('scroll', resetClippedScroll, { capture: true });
  for (const { prototype } of [Svg, Path]) Object.assign(prototype, { prepareProps: omitNativeProps });
}
