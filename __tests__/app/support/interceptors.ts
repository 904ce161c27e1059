/** Lets a test watch a stand-in's calls, and fail one by throwing. */
export class Interceptors<Call> {
  private readonly active = new Set<(call: Call) => void>();

  /** Returns the function that stops it. */
  add = (interceptor: (call: Call) => void): (() => void) => {
    this.active.add(interceptor);
    return () => {
      this.active.delete(interceptor);
    };
  };

  failOnce(matches: (call: Call) => boolean, message: string) {
    const stop = this.add(call => {
      if (matches(call)) {
        stop();
        throw new Error(message);
      }
    });
  }

  announce(call: Call) {
    this.active.forEach(interceptor => interceptor(call));
  }

  clear() {
    this.active.clear();
  }
}
