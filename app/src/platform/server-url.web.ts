/** The server that sent the page. */
export const serverUrl: string = location.origin;
