import type { ReactNode } from 'react';

import { Divider } from '@/components/ui/Card';
import { Select } from '@/components/ui/Select';
import { proposeSetup, type ImportSetup } from '@/domain/spreadsheet/importSetup';
import type { Table } from '@/domain/spreadsheet/table';
import { formatCount } from '@/domain/text/wording';

import { ChoiceRow } from './ChoiceRow';

interface WorksheetRowProps {
  tables: Table[];
  setup: ImportSetup;
  onChange: (setup: ImportSetup) => void;
}

export function WorksheetRow({ tables, setup, onChange }: WorksheetRowProps): ReactNode {
  if (tables.length === 1) return null;
  // A change of the header row replaces `setup.table`, but not its worksheet.
  const selectedTable = tables.find(({ worksheet }) => worksheet === setup.table.worksheet);
  return (
    <>
      <Divider />
      <ChoiceRow title="Worksheet" example={`This file has ${tables.length}`}>
        <Select
          label="Worksheet"
          appearance="chip"
          options={tables.map((table) => ({
            value: table,
            label: table.worksheet.name,
            description: formatCount(table.rows.length, 'row'),
          }))}
          value={selectedTable ?? null}
          onChange={(table) => onChange(table === selectedTable ? setup : proposeSetup(table))}
        />
      </ChoiceRow>
    </>
  );
}
