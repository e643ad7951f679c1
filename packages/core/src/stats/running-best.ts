/** The least of a list of times that is edited in place, found again only when it may have gone. */
export class RunningBest {
  private best: number | undefined;

  constructor(private readonly all: () => Iterable<number>) {}

  /** Infinity when there is no time, or only DNFs. */
  get value(): number {
    if (this.best === undefined) {
      let least = Infinity;
      for (const ms of this.all()) if (ms < least) least = ms;
      this.best = least;
    }
    return this.best;
  }

  replace(removed: readonly number[], added: readonly number[]): void {
    if (this.best === undefined) return;
    const least = Math.min(...added);
    if (least <= this.best) this.best = least;
    else if (removed.includes(this.best) && this.best !== Infinity) this.best = undefined;
  }
}
