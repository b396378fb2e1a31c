/** With no slash at its end. A phone build stops unless it is set. */
export const serverUrl: string = (process.env.EXPO_PUBLIC_SERVER_URL ?? "").replace(/\/+$/, "");
