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
          value={setup.table}
          onChange={(table) => onChange(table === setup.table ? setup : proposeSetup(table))}
        />
      </ChoiceRow>
    </>
  );
}
