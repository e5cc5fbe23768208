// Prints "N passed, N failed", summed over the JSON reports that Jest and Playwright wrote.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

const REPORT_DIRECTORY = 'reports';

const countsSchema = z.union([
  z
    .object({
      numPassedTests: z.int(),
      numFailedTests: z.int(),
      numRuntimeErrorTestSuites: z.int(),
    })
    .transform((jest) => ({
      passed: jest.numPassedTests,
      failed: jest.numFailedTests + jest.numRuntimeErrorTestSuites,
    })),
  z
    .object({
      stats: z.object({ expected: z.int(), unexpected: z.int() }),
      errors: z.array(z.unknown()),
    })
    .transform(({ stats, errors }) => ({
      passed: stats.expected,
      failed: stats.unexpected + errors.length,
    })),
]);

const totals = { passed: 0, failed: 0 };
for (const fileName of readdirSync(REPORT_DIRECTORY).filter((name) => name.endsWith('.json'))) {
  const counts = countsSchema.parse(
    JSON.parse(readFileSync(path.join(REPORT_DIRECTORY, fileName), 'utf8')),
  );
  totals.passed += counts.passed;
  totals.failed += counts.failed;
}
console.log(`${totals.passed} passed, ${totals.failed} failed`);
