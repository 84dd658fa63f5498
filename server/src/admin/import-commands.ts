import path from 'node:path';

import { InvalidArgumentError, type Command } from 'commander';

import type { CatalogueContext } from '../context';
import { createConsoleReporter, printSummary } from './console-reporter';
import { importProperties } from '../imports/import-properties';
import { importResidents } from '../imports/import-residents';
import { PROPERTY_ROWS } from '../imports/property-rows';
import { RESIDENT_ROWS } from '../imports/resident-rows';
import type { ImportJob } from '../imports/run-import';
import type { Columns } from '../imports/table/header';

interface ImportOptions {
  column?: Record<string, string>;
  sheet?: string;
  dryRun?: boolean;
}

function collectColumn(choice: string, earlier?: Record<string, string>): Record<string, string> {
  const [, field, title] = /^(\w+)=(.+)$/.exec(choice) ?? [];
  if (!field || !title) throw new InvalidArgumentError('Write it as FIELD="TITLE".');
  return { ...earlier, [field]: title };
}

function describeFields(commandName: string, columns: Columns<string>): string {
  const fields = Object.keys(columns);
  return `
Fields:
  required: ${fields.filter((field) => !columns[field]?.optional).join(', ')}
  optional: ${fields.filter((field) => columns[field]?.optional).join(', ')}

Common titles, such as "Address" and "ZIP", are recognised. For any other:
  npm run admin -- ${commandName} list.xlsx --dry-run --column street="Location"`;
}

function addImportCommand(program: Command, name: string, columns: Columns<string>): Command {
  return program
    .command(name)
    .argument('<file>', 'a CSV or XLSX file')
    .option('--dry-run', 'check the file and report, but save nothing')
    .option('--column <field=title>', 'read a field from this column (repeatable)', collectColumn)
    .option('--sheet <name>', 'the sheet to read, where several hold a table')
    .addHelpText('after', describeFields(name, columns));
}

function toJob(file: string, { column, sheet, dryRun }: ImportOptions): ImportJob {
  // npm runs a script in the project's root, and leaves the operator's own folder in INIT_CWD.
  const absolute = path.resolve(process.env.INIT_CWD ?? '', file);
  return { file: absolute, titles: column, sheet, dryRun, reporter: createConsoleReporter() };
}

export function addImportCommands(
  program: Command,
  openContext: () => Promise<CatalogueContext>,
): void {
  addImportCommand(program, 'import-properties', PROPERTY_ROWS.columns)
    .description('add the properties and maps that the catalogue lacks')
    .action(async (file: string, options: ImportOptions) => {
      const counts = await importProperties(await openContext(), toJob(file, options));
      const summary = {
        'Properties added': counts.added,
        'Already in the catalogue': counts.existing,
        'Rows skipped': counts.skipped,
        'Maps published': counts.mapsPublished,
        'Maps rejected': counts.mapsRejected,
      };
      printSummary(summary, options.dryRun);
    });

  addImportCommand(program, 'import-residents', RESIDENT_ROWS.columns)
    .description('add or replace the profiles that a ResID looks up')
    .action(async (file: string, options: ImportOptions) => {
      const { db } = await openContext();
      const counts = await importResidents(db, toJob(file, options));
      const summary = {
        'Profiles saved': counts.saved,
        'Of those, not linked to a property': counts.unlinked,
        'Rows skipped': counts.skipped,
      };
      printSummary(summary, options.dryRun);
    });
}
