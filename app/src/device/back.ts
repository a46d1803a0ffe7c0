/** Makes Back close something that covers the screen. On Android its Modal does that by itself. */
export const useCloseOnBack: (isOpen: boolean, close: () => void) => void = () => undefined;
