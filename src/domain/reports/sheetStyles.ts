import { html } from './html';

export const SHEET_STYLES = html`<style>
  .large-photo {
    position: relative;
    max-width: calc(290pt * var(--aspect-ratio));
  }
  .large-photo img {
    width: 100%;
  }
  .cover .large-photo {
    margin: 16pt auto 0;
    padding: 4pt;
    border: 0.75pt solid var(--outline);
  }
  .maker {
    margin-bottom: 3pt;
    font: 12.5pt/1.2 var(--caps);
    letter-spacing: 0.08em;
    color: var(--heading);
  }
  .long-title {
    font-size: 15pt;
    line-height: 1.2;
  }
  .full-title {
    margin-top: 4pt;
    text-wrap: balance;
  }

  .dated-entry {
    display: flex;
    gap: 2.75%;
  }
  .dated-entry > div {
    flex: 1;
  }
  .entry-date {
    width: 31.5%;
  }
  .comparison-heading {
    display: flex;
    align-items: baseline;
    gap: 8pt;
    padding-top: 3pt;
  }
  .comparison-heading .label {
    flex: none;
  }
  .consistent {
    color: var(--primary);
  }
  .inconsistent {
    color: var(--danger);
  }

  .figures {
    display: flex;
    justify-content: space-between;
  }
  figure {
    width: 48.5%;
    padding: 2pt 0 3pt;
  }
  figcaption {
    margin-top: 3pt;
    font-size: 9.5pt;
    line-height: 1.2;
  }
  figcaption .label {
    color: var(--heading);
  }
  .mount {
    display: flex;
    align-items: center;
    justify-content: center;
    height: 145pt;
    background: var(--input);
    color: var(--muted);
  }
  .mount img {
    width: 100%;
    height: 100%;
    object-fit: contain;
  }

  .condition-opening {
    padding-top: 12pt;
    break-inside: avoid;
  }
  h2 {
    font: 18pt/1.2 var(--caps);
    letter-spacing: 0.04em;
    color: var(--heading);
  }
  .grade-scale {
    display: flex;
    margin-bottom: 5pt;
    border: 0.75pt solid var(--outline);
    font: 10pt/2 var(--caps);
    color: var(--muted);
    text-align: center;
  }
  .grade-scale li {
    flex: 1;
  }
  .grade-scale li + li {
    border-left: 0.75pt solid var(--border);
  }
  .grade-scale .selected {
    color: var(--surface);
  }

  .marker {
    display: inline-block;
    width: 12pt;
    border-radius: 50%;
    background: var(--danger);
    font: 8pt/12pt var(--serif-semibold);
    letter-spacing: 0;
    color: var(--surface);
    text-align: center;
  }
  .damage-map {
    /* Keeps a marker on the edge of the photo inside the page. */
    margin: 5pt 9pt 9pt 0;
  }
  .damage-map .marker {
    position: absolute;
    width: 17pt;
    margin: -8.5pt;
    border: 1pt solid var(--surface);
    font-size: 10pt;
    line-height: 15pt;
  }
  .legend {
    display: flex;
    flex-wrap: wrap;
    gap: 2pt 2.75%;
    font-size: 9.5pt;
  }
  .legend li {
    width: 31.4%;
  }
</style>`;
