/** Whether there is a mouse, and so a keyboard. A touch screen's keyboard covers what it types into. */
export const hasFinePointer = () => globalThis.matchMedia?.('(pointer: fine)').matches ?? false;
