/** Prints, as JSON, the records and warnings that importing a spreadsheet would give. */
import { randomUUID } from 'node:crypto';
import { readFile, stat } from 'node:fs/promises';
import { resolve } from 'node:path';

import { toCalendarDate } from '@/domain/dates/calendar';
import { getErrorMessage } from '@/domain/errors';
import { DEFAULT_SETTINGS } from '@/domain/records/defaultSettings';
import { listAssumptions } from '@/domain/spreadsheet/assumptions';
import { finishRecord } from '@/domain/spreadsheet/readRecord';
import { assertFileSize } from '@/domain/spreadsheet/rejections';
import { proposeImport } from '@/services/spreadsheet/planImport';

const GENERATED_KEYS = new Set(['id', 'importRowHash', 'createdAt', 'updatedAt', 'gradedAt']);

function omitGeneratedValue(key: string, value: unknown): unknown {
  return GENERATED_KEYS.has(key) ? undefined : value;
}

async function formatPreview(filePath: string): Promise<string> {
  assertFileSize((await stat(filePath)).size);
  const now = new Date();
  const { defaultCurrency } = DEFAULT_SETTINGS;
  const defaults = { today: toCalendarDate(now), defaultCurrency };
  const proposal = await proposeImport(await readFile(filePath), defaults);
  const records = proposal.plan.records.map((record) =>
    finishRecord(record, randomUUID, now.toISOString()),
  );
  const warnings = [...listAssumptions(proposal, defaultCurrency), ...proposal.plan.warnings];
  return JSON.stringify({ records, warnings }, omitGeneratedValue, 2);
}

/** Sets `exitCode`, because `process.exit` would cut off output that a pipe has not yet taken. */
function reportFailure(message: string): void {
  console.error(message);
  process.exitCode = 1;
}

const [fileArgument] = process.argv.slice(2);
if (fileArgument) {
  // npm runs a script in the project root, and sets INIT_CWD to the directory of the caller.
  formatPreview(resolve(process.env.INIT_CWD ?? '', fileArgument)).then(console.log, (error) =>
    reportFailure(getErrorMessage(error, String(error))),
  );
} else {
  reportFailure('Usage: npm run --silent import:preview -- FILE');
}
