import { Fragment, memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { Card, CardHeader, Divider } from '@/components/ui/Card';
import { buildOptions, type Option } from '@/components/ui/option';
import { Select } from '@/components/ui/Select';
import { truncateText } from '@/domain/spreadsheet/cellText';
import { assignTarget, TARGET_LABELS } from '@/domain/spreadsheet/fields';
import { proposeSetup, type ImportSetup } from '@/domain/spreadsheet/importSetup';
import { listTargets } from '@/domain/spreadsheet/proposeMapping';
import {
  buildTable,
  listHeaderCandidates,
  type Row,
  type Worksheet,
} from '@/domain/spreadsheet/table';
import { joinParts } from '@/domain/text/wording';

import { ChoiceRow } from './ChoiceRow';

const MAX_EXCERPT_LENGTH = 70;

interface ColumnsCardProps {
  setup: ImportSetup;
  onChange: (setup: ImportSetup) => void;
}

function buildHeaderOptions(worksheet: Worksheet): Option<Row | null>[] {
  const rowOptions = listHeaderCandidates(worksheet).map((row) => ({
    value: row,
    label: `Names in row ${row.rowNumber}`,
    description: truncateText(joinParts(row.cells), MAX_EXCERPT_LENGTH),
  }));
  return [{ value: null, label: 'No names', description: 'Every row is an item' }, ...rowOptions];
}

/** Memoized, because the page renders at each step of the plan's progress. */
export const ColumnsCard = memo(function ColumnsCard({
  setup,
  onChange,
}: ColumnsCardProps): ReactNode {
  const { table, mapping } = setup;

  function changeHeaderRow(headerRow: Row | null): void {
    if (headerRow !== table.headerRow)
      onChange(proposeSetup(buildTable(table.worksheet, headerRow)));
  }

  return (
    <Card>
      <CardHeader title="Columns">
        <View className="max-w-[56%]">
          <Select
            label="Column names"
            appearance="chip"
            options={buildHeaderOptions(table.worksheet)}
            value={table.headerRow}
            onChange={changeHeaderRow}
          />
        </View>
      </CardHeader>
      {table.columns.map((column, index) => (
        <Fragment key={column.cellIndex}>
          <Divider />
          <ChoiceRow title={column.heading} example={column.samples[0]}>
            <Select
              label={truncateText(column.heading, MAX_EXCERPT_LENGTH)}
              appearance="chip"
              options={buildOptions(listTargets(column), (target) => TARGET_LABELS[target])}
              value={mapping[index] ?? 'unmapped'}
              onChange={(target) =>
                onChange({ ...setup, mapping: assignTarget(mapping, index, target) })
              }
            />
          </ChoiceRow>
        </Fragment>
      ))}
    </Card>
  );
});
