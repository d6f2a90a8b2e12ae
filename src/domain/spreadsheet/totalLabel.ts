const TOTAL_WORD = '(?:grand |sub-?)?totals?|sum|totaal|totale|totalt|summe|summa|gesamt';
/** Only these words can follow, so that "Total Eclipse of the Sun" stays a title. */
const SUBJECT_WORDS =
  `of the all my maps items collection value valuation cost costs price paid spent
  amount insured estimated purchase der sammlung wert summe preis betrag waarde collectie bedrag
  général`.split(/\s+/);
const TOTAL_LABEL = new RegExp(
  `^(?:${TOTAL_WORD})(?:${SUBJECT_WORDS.join('|')}|[\\d\\s():=$€£])*$`,
  'i',
);

/** True for the label of a row of totals: "Total:", "TOTAL (5 maps)", "Gesamtwert". */
export function isTotalLabel(text: string): boolean {
  return TOTAL_LABEL.test(text);
}
