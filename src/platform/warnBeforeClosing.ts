/** A phone gives an app no say in being closed. Returns the way to stop. */
export function warnBeforeClosing(): () => void {
  return () => {};
}
