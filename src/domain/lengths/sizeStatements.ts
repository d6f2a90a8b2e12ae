import {
  isMeasurementUnit,
  type MeasurementUnit,
  normalizeMeasurementText,
  QUANTITY_PATTERN,
  UNIT_PATTERN,
} from './measurement';

/** What a size measures. `other` is a frame, a folded size or one part of the image. */
export type SizeSubject = 'image' | 'sheet' | 'other';
export type DimensionOrder = 'heightFirst' | 'widthFirst';

export interface Side {
  quantityText: string;
  unit: MeasurementUnit | null;
}

/** One "34 x 49 cm" within a physical description. */
export interface SizeStatement {
  subject: SizeSubject;
  first: Side;
  second: Side;
  /** Set when the text marks the sides, as in "49 w x 34 h". */
  order: DimensionOrder | null;
}

const SUBJECT_LABELS: [SizeSubject, RegExp][] = [
  [
    'other',
    /\b(?:fold(?:ed|s|ing)? (?:in )?to|folded\W*$|framed?|mat|matted|mount|case|covers?)\b/,
  ],
  ['sheet', /\b(?:sheets?|paper|leaf|blad|bladmaat|blatt|blattgrosse|feuille|foglio|hoja)\b/],
  ['other', /\b(?:each|hemispheres|insets?)\b/],
  ['image', /\b(?:image|plate|platemark|neatline)\b/],
];

const AXIS_PATTERN = '(?:height|high|h|width|wide|w)\\b';
/** Captures a leading axis, the quantity, the unit and a trailing axis. */
const SIDE_PATTERN =
  `(?:\\b(${AXIS_PATTERN})[.:]? )?(${QUANTITY_PATTERN})\\.?` +
  `(?: (${UNIT_PATTERN}))?(?: \\(?(${AXIS_PATTERN})\\)?)?`;
const SIZE = new RegExp(`${SIDE_PATTERN} (?:x|by|bij) ${SIDE_PATTERN}`, 'g');

const DIAMETER = new RegExp(`(${QUANTITY_PATTERN}) (${UNIT_PATTERN}) (?:in )?diam[a-z]*`, 'g');
/** Dutch archives write "Groot 49-58 cm". Without such a label, a hyphen denotes a range. */
const HYPHENATED_SIZE = /\b((?:afm|afmetingen|groot)[.: ]+[\d.,]+) ?- ?(?=\d)/g;
/** A label that follows its size and ends the clause: "40 x 55 cm (sheet)", "40 x 55 cm framed". */
const TRAILING_LABEL = /^ ?(?:\([a-z ]+\)|[a-z]+(?: size)?(?=[,;]|\.?$))/;

function findSubject(labelText: string): SizeSubject | undefined {
  return SUBJECT_LABELS.find(([, label]) => label.test(labelText))?.[0];
}

/** Returns the last clause of `precedingText`. In "1 map on 2 sheets", "sheets" is not a label. */
function getLeadingLabel(precedingText: string): string {
  return precedingText.slice(precedingText.lastIndexOf(';') + 1).replace(/\d sheets? ?:/, '');
}

function createSide(quantityText: string | undefined, unit: string | undefined): Side {
  return { quantityText: quantityText ?? '', unit: isMeasurementUnit(unit) ? unit : null };
}

function getOrder(firstAxis: string | undefined): DimensionOrder | null {
  if (firstAxis === undefined) return null;
  return firstAxis.startsWith('h') ? 'heightFirst' : 'widthFirst';
}

/** Finds every size in `text`, in order. A diameter counts as equal height and width. */
export function findSizeStatements(text: string): SizeStatement[] {
  const normalizedText = normalizeMeasurementText(text)
    .replace(HYPHENATED_SIZE, '$1 x ')
    .replace(DIAMETER, '$1 x $1 $2');

  const statements: SizeStatement[] = [];
  let labelStart = 0;
  for (const match of normalizedText.matchAll(SIZE)) {
    const [sizeText, leadingAxis, firstQuantity, firstUnit, trailingAxis] = match;
    const [secondQuantity, secondUnit] = match.slice(6);
    const sizeEnd = match.index + sizeText.length;
    const leadingLabel = getLeadingLabel(normalizedText.slice(labelStart, match.index));
    const trailingLabel = TRAILING_LABEL.exec(normalizedText.slice(sizeEnd))?.[0] ?? '';
    // "sheet 40 x 55 cm (15 3/4 x 21 5/8 in)" restates the previous size in another unit.
    const restatedSubject = /^ ?[(/=[] ?$/.test(leadingLabel) ? statements.at(-1)?.subject : null;

    statements.push({
      subject:
        findSubject(leadingLabel) ?? findSubject(trailingLabel) ?? restatedSubject ?? 'image',
      first: createSide(firstQuantity, firstUnit),
      second: createSide(secondQuantity, secondUnit),
      order: getOrder(leadingAxis ?? trailingAxis),
    });
    labelStart = sizeEnd + trailingLabel.length;
  }
  return statements;
}
