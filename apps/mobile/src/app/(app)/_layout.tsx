export { AccountLayout as default } from '../../features/shell/account-layout';

/** Puts the tabs under a screen that a link opens. */
export const unstable_settings = { anchor: '(tabs)' };
