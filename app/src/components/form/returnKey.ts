/** What the keyboard's return key does in a field: `next` leaves the keyboard open. */
export const returnKey = {
  next: (focus: () => void) =>
    ({ returnKeyType: "next", submitBehavior: "submit", onSubmitEditing: focus }) as const,
  go: (submit: () => void) => ({ returnKeyType: "go", onSubmitEditing: submit }) as const,
};
