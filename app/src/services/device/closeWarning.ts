/** A phone closes an app without asking it, so there is nothing to hook into. */
export function warnBeforeClosing(): () => void {
  return () => {};
}
