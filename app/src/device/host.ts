/** The server that served the app. A phone has none, so its user types the address. */
export const servedFrom: string | null = null;

/** The factor to apply to font sizes. A phone scales text by itself. */
export const textScale: number = 1;
