import type { TextStyle } from 'react-native';
import { TOUCH_TARGET } from './theme/metrics';

/** For an input inside a `Stepper` with a caption. The negative margin keeps the caption close to the number. */
export const STEPPER_INPUT_STYLE: TextStyle = {
  width: '100%',
  minHeight: TOUCH_TARGET,
  marginVertical: -6,
  textAlign: 'center',
};
