/** One-shot timers, at most one for each name. */
export class NamedTimers<Name extends string> {
  private readonly timersByName = new Map<Name, ReturnType<typeof setTimeout>>();

  /** Replaces a running timer with the same `name`. */
  startTimer(name: Name, delayMs: number, callback: () => void): void {
    clearTimeout(this.timersByName.get(name));
    const timer = setTimeout(() => {
      this.timersByName.delete(name);
      callback();
    }, delayMs);
    this.timersByName.set(name, timer);
  }

  isRunning(name: Name): boolean {
    return this.timersByName.has(name);
  }

  clearAllTimers(): void {
    for (const timer of this.timersByName.values()) clearTimeout(timer);
    this.timersByName.clear();
  }
}
