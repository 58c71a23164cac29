/** Noon in India on 7 January 2027. */
export const TEST_NOW = '2027-01-07T06:30:00Z';

/** Runs like a real clock from wherever it was last set. */
export class TestClock {
  private offset = Date.parse(TEST_NOW) - performance.now();

  now() {
    return new Date(performance.now() + this.offset);
  }

  set(instant: string) {
    this.offset = Date.parse(instant) - performance.now();
  }

  advance(milliseconds: number) {
    this.offset += milliseconds;
  }
}
