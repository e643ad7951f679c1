/** A browser holds a chain of timers back by 4 ms each, and by a second each in a hidden tab. */
export function yieldToScreen(): Promise<void> {
  return new Promise((resolve) => {
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = () => resolve(port1.close());
    port2.postMessage(null);
  });
}
