import type { ImportPlan } from './importPlan';
import type { ImportSetup } from './importSetup';
import { matchHeading } from './matchHeading';
import type { Table } from './table';
import { createWarning, type ImportWarning } from './warnings';

/** The tables of a file, with the setup and the plan that apply until the user changes them. */
export interface ProposedImport {
  tables: Table[];
  setup: ImportSetup;
  plan: ImportPlan;
}

function listWorksheetWarnings({ tables, setup }: ProposedImport): ImportWarning[] {
  return tables
    .filter((table) => table !== setup.table)
    .map(({ worksheet }) => ({
      rowNumber: 1,
      code: 'otherWorksheet',
      message: `The workbook also has rows in the worksheet “${worksheet.name}”`,
      outcome: `Only “${setup.table.worksheet.name}” is imported.`,
    }));
}

function createTitleColumnWarning({ table, mapping }: ImportSetup): ImportWarning | undefined {
  const column = table.columns[mapping.indexOf('title')];
  if (!column || matchHeading(column.heading).length > 0) return undefined;
  return createWarning(
    { rowNumber: table.headerRow?.rowNumber ?? 1, text: column.heading },
    {
      code: 'assumedTitleColumn',
      cause: 'is the first column of text, and no column is named “Title”',
      outcome: 'Its cells are read as the titles.',
    },
  );
}

/**
 * Returns a warning for each default that the import screen shows as a question. They are for a
 * caller that cannot ask. Height before width is the convention of the trade, and needs none.
 */
export function listAssumptions(
  proposal: ProposedImport,
  defaultCurrency: string,
): ImportWarning[] {
  const { currency } = proposal.plan.ambiguousCells;
  return [
    ...listWorksheetWarnings(proposal),
    createTitleColumnWarning(proposal.setup),
    currency &&
      createWarning(currency, {
        code: 'assumedCurrency',
        cause: 'doesn’t say which currency it is in',
        outcome: `Every amount without a currency is read as ${defaultCurrency}.`,
      }),
  ].filter((warning) => warning !== undefined);
}
