/** `write`, whose button is also disabled while `held`. */
export const holding = (write, held) => ({
  ...write,
  button: { ...write.button, disabled: write.button.disabled || held },
});
