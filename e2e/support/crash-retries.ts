import type { FullResult, Reporter, TestCase, TestResult } from '@playwright/test/reporter';

export const BROWSER_DIED = 'the browser died';

/** A retry excuses only a browser that crashed. Any other failure stands, since it may be a race. */
export default class CrashRetries implements Reporter {
  private failed = false;

  onTestEnd(test: TestCase, { status, annotations }: TestResult): void {
    const excused = status === 'skipped' || annotations.some(({ type }) => type === BROWSER_DIED);
    if (status !== test.expectedStatus && !excused) this.failed = true;
  }

  async onEnd(): Promise<Pick<FullResult, 'status'> | undefined> {
    return this.failed ? { status: 'failed' } : undefined;
  }
}
