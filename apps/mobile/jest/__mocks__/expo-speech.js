export const speak = jest.fn((_text, { onStart, onDone } = {}) => {
  onStart?.();
  onDone?.();
});

export const stop = jest.fn(async () => {});
