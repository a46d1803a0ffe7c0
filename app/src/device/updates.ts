/** Moves to a newer release as soon as that loses nothing. A phone's store does this, not the app. */
export const takeUpdate = (): void => {};

/** Keeps an update from reloading the app until the returned function is called. */
export const holdUpdates = (): (() => void) => () => {};
