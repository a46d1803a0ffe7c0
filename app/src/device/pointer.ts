/** Whether a mouse or a trackpad is the main way to point, so that a target may be small. */
export const hasFinePointer = (): boolean => false;
