import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CurrencySelect } from '@/components/fields/CurrencySelect';
import { Card, CardHeader } from '@/components/ui/Card';
import type { Option } from '@/components/ui/option';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import type { DayMonthOrder } from '@/domain/dates/parseDate';
import type { DimensionOrder } from '@/domain/lengths/sizeStatements';
import type { ImportSetup } from '@/domain/spreadsheet/importSetup';
import type { Notation, SizeUnit } from '@/domain/spreadsheet/notation';
import type { AmbiguousCells } from '@/domain/spreadsheet/rowReader';
import { formatCellReference, type CellReference } from '@/domain/spreadsheet/warnings';
import { useSettings } from '@/hooks/useSettings';

import { ChoiceRow } from './ChoiceRow';

const DAY_MONTH_OPTIONS: Option<DayMonthOrder>[] = [
  { value: 'dayFirst', label: 'Day first' },
  { value: 'monthFirst', label: 'Month first' },
];
const UNIT_OPTIONS: Option<SizeUnit>[] = [
  { value: 'mm', label: 'mm', accessibilityLabel: 'Millimeters' },
  { value: 'cm', label: 'cm', accessibilityLabel: 'Centimeters' },
  { value: 'in', label: 'inches', accessibilityLabel: 'Inches' },
];
const ORDER_OPTIONS: Option<DimensionOrder>[] = [
  { value: 'heightFirst', label: 'Height × width' },
  { value: 'widthFirst', label: 'Width × height' },
];

interface QuestionsCardProps {
  ambiguousCells: AmbiguousCells;
  setup: ImportSetup;
  onChange: (setup: ImportSetup) => void;
}

/** Asks once for each convention that the file leaves open, beside a cell that shows it. */
export function QuestionsCard({ ambiguousCells, setup, onChange }: QuestionsCardProps): ReactNode {
  const { defaultCurrency } = useSettings();
  const { answers } = setup;
  const questionCount = Object.keys(ambiguousCells).length;
  if (questionCount === 0) return null;

  function setAnswer(answer: Notation): void {
    onChange({ ...setup, answers: { ...answers, ...answer } });
  }

  return (
    <Card>
      <CardHeader title={questionCount === 1 ? 'One Question' : 'A Few Questions'} />
      <Question
        title="How are dates written?"
        cell={ambiguousCells.dayMonthOrder}
        options={DAY_MONTH_OPTIONS}
        value={answers.dayMonthOrder ?? null}
        onChange={(dayMonthOrder) => setAnswer({ dayMonthOrder })}
      />
      <Question
        title="Which unit are sizes in?"
        cell={ambiguousCells.sizeUnit}
        options={UNIT_OPTIONS}
        value={answers.sizeUnit ?? null}
        onChange={(sizeUnit) => setAnswer({ sizeUnit })}
      />
      <Question
        title="Which side comes first?"
        cell={ambiguousCells.dimensionOrder}
        options={ORDER_OPTIONS}
        value={answers.dimensionOrder ?? 'heightFirst'}
        onChange={(dimensionOrder) => setAnswer({ dimensionOrder })}
      />
      {ambiguousCells.currency && (
        <ChoiceRow title="Which currency?" example={formatCellReference(ambiguousCells.currency)}>
          <CurrencySelect
            label="Currency of amounts"
            appearance="chip"
            value={answers.currency ?? defaultCurrency}
            onChange={(currency) => setAnswer({ currency })}
          />
        </ChoiceRow>
      )}
    </Card>
  );
}

interface QuestionProps<Value> {
  title: string;
  /** Undefined when no cell raises the question. */
  cell: CellReference | undefined;
  options: Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

function Question<Value>({ title, cell, ...control }: QuestionProps<Value>): ReactNode {
  if (!cell) return null;
  return (
    <View className="gap-1.5">
      <View>
        <Text variant="strong">{title}</Text>
        <Text variant="secondary">{formatCellReference(cell)}</Text>
      </View>
      <SegmentedControl label={title} {...control} />
    </View>
  );
}
