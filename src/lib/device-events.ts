/** In a browser, React Query already watches the connection and the window's focus. */
export function watchDevice(): void {}
