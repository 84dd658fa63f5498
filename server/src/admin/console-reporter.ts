import type { ImportReporter } from '../imports/run-import';
import type { Lines } from '../imports/table/grid';
import { quoteAll, type Header } from '../imports/table/header';

const PROGRESS_INTERVAL_MS = 2000;

function describeLines({ first, last }: Lines): string {
  return first === last ? `Line ${first}` : `Lines ${first} to ${last}`;
}

function printHeader({ grid, titles, positions }: Header): void {
  if (grid.sheet) console.log(`Sheet: ${grid.sheet}`);
  const sources = [...positions].map(([field, position]) => `${field}="${titles[position]}"`);
  console.log(`Columns: ${sources.join(', ')}`);

  const used = new Set(positions.values());
  const unused = quoteAll(titles.filter((_title, position) => !used.has(position)));
  if (unused) console.log(`Not used: ${unused}`);
}

/** Progress goes to standard error, so that a report sent to a file is free of it. */
export function createConsoleReporter(): ImportReporter {
  let nextProgressAt = 0;
  return {
    foundHeader: printHeader,
    skipped: (lines, reason) => console.log(`${describeLines(lines)} skipped. ${reason}`),
    leftWithoutMap: (lines, reason) =>
      console.log(`${describeLines(lines)} left without a map. ${reason}`),
    reached(line) {
      if (performance.now() < nextProgressAt) return;
      nextProgressAt = performance.now() + PROGRESS_INTERVAL_MS;
      console.error(`Working: at line ${line}`);
    },
  };
}

export function printSummary(counts: Record<string, number>, dryRun = false): void {
  console.log(dryRun ? '\nDry run: nothing was saved. An import would give:' : '\nDone.');
  for (const [label, count] of Object.entries(counts)) {
    console.log(`  ${label}: ${count.toLocaleString('en-US')}`);
  }
}
