/** The server that serves the browser app is the only one it may talk to. */
export function apiAddress(): string | null {
  return window.location.origin;
}
