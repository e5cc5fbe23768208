import type { CrashReporter } from '../../services/crashReports/CrashReporter';

export class InMemoryCrashReporter implements CrashReporter {
  readonly reports: { error: unknown; context: string }[] = [];

  reportError(error: unknown, context: string): void {
    this.reports.push({ error, context });
  }
}
