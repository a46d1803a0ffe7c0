let lastUsedAt = Date.now();
let isPressed = false;
let typedFields: HTMLInputElement[] = [];

const listen = (types: string[], listener: (event: Event) => void) => {
  for (const type of types) addEventListener(type, listener, { capture: true, passive: true });
};

export const noteUse = () => void (lastUsedAt = Date.now());

listen(["pointerdown", "keydown", "wheel", "click", "focusin"], noteUse);
listen(["pointerdown"], () => (isPressed = true));
listen(["pointerup", "pointercancel", "contextmenu"], () => (isPressed = false));
listen(["input"], ({ target }) => {
  const others = typedFields.filter((field) => field.isConnected && field !== target);
  typedFields = [...others, target as HTMLInputElement];
});

export const unusedForMs = () => Date.now() - lastUsedAt;

export const isUnderThumb = () => isPressed;

/** Whether a field holds typed text or a dialog, such as a sign-in link's, waits for an answer. */
export const isMidInput = () =>
  typedFields.some((field) => field.isConnected && field.value !== "") ||
  document.querySelector("[aria-modal=true]") !== null;
