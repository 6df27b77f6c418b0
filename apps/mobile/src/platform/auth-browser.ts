export interface AuthBrowser {
  /** Opens `url` in the system browser. Resolves to its redirect to `returnUrl`, or null if the user closes it. */
  openAuthSession(url: string, returnUrl: string): Promise<string | null>;
}
