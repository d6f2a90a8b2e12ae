import { applyRewrites, type Rewrite } from '@/domain/text/rewrite';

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

/** The first match decides: "sheet folded to" is `other`, and "each sheet" is `sheet`. */
const SUBJECT_LABELS: [SizeSubject, RegExp][] = [
  ['other', /\bfold[a-z.]* (?:to|into|in)\b|\bfolded\W*$/],
  ['other', /\b(?:framed?|mat|matted|mount|case|slipcase|box|covers?)\b/],
  ['sheet', /\b(?:sheets?|paper|leaf|blad|bladmaat|blatt|blattgrosse|feuille|foglio|hoja)\b/],
  ['other', /\b(?:each|ea|elk|hemispheres|insets?)\b/],
  ['image', /\b(?:image|map|plate|platemark|neatline|afmetingen)\b/],
];

const AXIS_PATTERN = '(?:height|high|h|width|wide|w)\\b';
/** Captures a leading axis, the quantity, the unit and a trailing axis. */
const SIDE_PATTERN =
  `(?:\\b(${AXIS_PATTERN})[.:]? )?(${QUANTITY_PATTERN})\\.?` +
  `(?: (${UNIT_PATTERN}))?(?: \\(?(${AXIS_PATTERN})\\)?)?`;
const SIZE = new RegExp(`${SIDE_PATTERN} (?:x|by|bij) ${SIDE_PATTERN}`, 'g');

const QUANTITY = `(${QUANTITY_PATTERN})`;
const UNIT = `(${UNIT_PATTERN})`;

/** Each turns another notation into "34 x 49 cm". A diameter is both the height and the width. */
const NOTATION_REWRITES: Rewrite[] = [
  // Dutch archives write "Groot 49-58 cm". Without such a label, a hyphen denotes a range.
  [/\b((?:afm|afmetingen|groot)[.: ]+(?:ca\. )?[\d.,]+) ?- ?(?=\d)/g, '$1 x '],
  [new RegExp(`${QUANTITY} ${UNIT}(?: ,)? (?:in )?diam[a-z]*`, 'g'), '$1 x $1 $2'],
  [new RegExp(`\\bdiam[a-z]*[.:]? ${QUANTITY} ${UNIT}`, 'g'), '$1 x $1 $2'],
  [new RegExp(`(^|[^\\d] )(mm|cm) ${QUANTITY} x ${QUANTITY}`, 'g'), '$1$3 x $4 $2'], // "mm 340 x 490"
  [new RegExp(`\\( ${UNIT} \\)`, 'g'), '$1'], // "34 x 49 (cm)"
  [/(\d|\b(?:mm|cm|in))[ ,;]+(?=(?:width|w|height|h)[.:]? \d)/g, '$1 x '], // "H 34, W 49"
];

const WIDTH_FIRST_NOTE = /\b(?:w ?x ?h|width x height)\b/;
/** Text between two sizes of one subject: a list, or the same size in another unit. */
const CONTINUATION = /^\W*(?:(?:and|or|en|et|und)\W*)?$/;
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

/** True when the match is cut from a longer figure: "30-33 x 46", "53 x 75 5", "4 ft 2 in x 6 ft". */
function isFragment(precedingText: string, sizeText: string, followingText: string): boolean {
  if (/\d(?:[ .-]|, | ft )$/.test(precedingText)) return true;
  return /(?:\d|ft)$/.test(sizeText) && /^ ?\d/.test(followingText);
}

function getSubject(
  precedingText: string,
  trailingLabel: string,
  previous: SizeStatement | undefined,
): SizeSubject {
  const labeledSubject = findSubject(getLeadingLabel(precedingText)) ?? findSubject(trailingLabel);
  if (labeledSubject) return labeledSubject;
  if (!previous) return 'image';
  return CONTINUATION.test(precedingText) ? previous.subject : 'other';
}

/** Finds every size in `text`, in order. */
export function findSizeStatements(text: string): SizeStatement[] {
  const normalizedText = applyRewrites(normalizeMeasurementText(text), NOTATION_REWRITES);
  const notedOrder = WIDTH_FIRST_NOTE.test(normalizedText) ? 'widthFirst' : null;

  const statements: SizeStatement[] = [];
  let labelStart = 0;
  for (const match of normalizedText.matchAll(SIZE)) {
    const [sizeText, leadingAxis, firstQuantity, firstUnit, trailingAxis] = match;
    const [secondQuantity, secondUnit] = match.slice(6);
    const sizeEnd = match.index + sizeText.length;
    const precedingText = normalizedText.slice(labelStart, match.index);
    const followingText = normalizedText.slice(sizeEnd);
    const trailingLabel = TRAILING_LABEL.exec(followingText)?.[0] ?? '';

    statements.push({
      subject: isFragment(precedingText, sizeText, followingText)
        ? 'other'
        : getSubject(precedingText, trailingLabel, statements.at(-1)),
      first: createSide(firstQuantity, firstUnit),
      second: createSide(secondQuantity, secondUnit),
      order: getOrder(leadingAxis ?? trailingAxis) ?? notedOrder,
    });
    labelStart = sizeEnd + trailingLabel.length;
  }
  return statements;
}
