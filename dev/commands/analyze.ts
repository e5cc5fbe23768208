import { mkdir, writeFile } from 'node:fs/promises';
import { join, parse } from 'node:path';

import { createKickEngine } from '../../engine/createKickEngine';
import {
  analyzeAllKicks,
  analyzeFile,
  analyzePractice,
  type AllKicksReport,
} from '../analysis/analyzeFile';
import { formatReport } from '../analysis/kickReport';
import { loadNodeRuntime } from '../analysis/loadNodeRuntime';
import {
  ANALYZE_USAGE,
  parseAnalyzeArguments,
  type AnalyzeArguments,
} from '../analysis/parseAnalyzeArguments';

const ANALYZERS = { one_kick: analyzeFile, all_kicks: analyzeAllKicks, practice: analyzePractice };

function readArguments(): AnalyzeArguments {
  try {
    // npm runs scripts in the project root, and INIT_CWD is where the user typed the command.
    return parseAnalyzeArguments(process.argv.slice(2), process.env.INIT_CWD ?? process.cwd());
  } catch (error) {
    console.error(`${(error as Error).message}\n${ANALYZE_USAGE}`);
    process.exit(2);
  }
}

function showStatus(text: string): void {
  if (!process.stderr.isTTY) return;
  process.stderr.clearLine(0);
  process.stderr.write(`\r${text}`);
}

function formatAllKicks({ kicks, doubtfulKicks = [], outcome, message }: AllKicksReport): string {
  if (outcome) return `${outcome}: ${message}`;
  const doubtfulTexts = doubtfulKicks.map(
    (kick) => `doubtful at ${kick.contactMs} ms: ${kick.message}`,
  );
  return [`${kicks.length} found`, ...kicks.map(formatReport), ...doubtfulTexts].join('; ');
}

async function runAnalyzeCommand(): Promise<void> {
  const { outputDirectory, foot, style, mode, clipPaths } = readArguments();
  await mkdir(outputDirectory, { recursive: true });
  const engine = createKickEngine(await loadNodeRuntime());

  for (const [index, clipPath] of clipPaths.entries()) {
    const { base, name } = parse(clipPath);
    const label = `[${index + 1}/${clipPaths.length}] ${base}`;
    const report = await ANALYZERS[mode](engine, clipPath, {
      expectedFoot: foot,
      style,
      onBallError: (error) => console.warn(`${label} The ball stage failed:`, error),
      onProgress: (fraction) => showStatus(`${label} ${Math.round(100 * fraction)}%`),
    });
    await writeFile(join(outputDirectory, `${name}.json`), JSON.stringify(report));
    showStatus('');
    console.log(`${label} ${'kicks' in report ? formatAllKicks(report) : formatReport(report)}`);
  }
}

void runAnalyzeCommand();
