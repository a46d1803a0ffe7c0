/** Safari ends the composition before it reports the key, which it then gives this code. */
const INPUT_METHOD_KEY = 229;

// Escape cancels the word that an input method is composing. A Modal would also close on it.
window.addEventListener(
  "keydown",
  (event) => {
    const isComposing = event.isComposing || event.keyCode === INPUT_METHOD_KEY;
    if (event.key === "Escape" && isComposing) event.stopPropagation();
  },
  { capture: true },
);
