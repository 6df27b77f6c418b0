// The 'widget' directive turns a layout into a string that the widget extension evaluates. A layout can therefore
// use only its arguments and the exports of @expo/ui: no constant or function from outside its body, and no syntax
// for which Babel adds a helper, such as array destructuring. The extension applies the modifiers of a Text twice,
// so padding and backgrounds go on stacks.
import type { Colors } from '../../../ui/theme/colors';

export interface ActivityProps<TContent> {
  content: TContent;
  colors: Colors;
  restStepSec: number;
}

/** Every field is absent while the system shows a placeholder. */
export interface WidgetProps<TContent> {
  content?: TContent;
  url?: string;
  themes?: Record<'light' | 'dark', Colors>;
}
