type Handlers<Events> = { [E in keyof Events]?: Set<(detail: Events[E]) => void> };

export class TypedEmitter<Events> {
  private readonly handlers: Handlers<Events> = {};

  /** Returns a function that unsubscribes. */
  on<E extends keyof Events>(event: E, handle: (detail: Events[E]) => void): () => void {
    const handlers = (this.handlers[event] ??= new Set());
    handlers.add(handle);
    return () => {
      handlers.delete(handle);
    };
  }

  emit<E extends keyof Events>(event: E, detail: Events[E]): void {
    for (const handle of [...(this.handlers[event] ?? [])]) handle(detail);
  }
}
