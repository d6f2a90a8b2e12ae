import { html } from './html';

/**
 * The CSS variables are the design tokens, which the report service declares. No rule depends on
 * the page size: it varies, and iOS prints a CSS length about 7% larger than Android.
 */
export const BASE_STYLES = html`<style>
  /* Only Chromium prints margin boxes, so a report from iOS has no page numbers. */
  @page {
    @bottom-left {
      content: 'Platemark';
      font: 8pt var(--caps);
      color: var(--muted);
    }
    @bottom-right {
      content: counter(page) ' of ' counter(pages);
      font: 8.5pt var(--serif);
      color: var(--muted);
    }
  }
  * {
    box-sizing: border-box;
    margin: 0;
    padding: 0;
    -webkit-print-color-adjust: exact;
    print-color-adjust: exact;
  }
  body {
    font: 10.5pt/1.25 var(--serif);
    color: var(--text);
    overflow-wrap: anywhere;
    -webkit-text-size-adjust: none;
  }
  em {
    font-family: var(--serif-italic);
    font-style: normal;
  }
  strong {
    font-family: var(--serif-semibold);
    font-weight: normal;
  }
  img {
    display: block;
  }
  ol {
    list-style: none;
  }
  dt,
  .label {
    font: 8.5pt/1.3 var(--caps);
    letter-spacing: 0.02em;
    color: var(--muted);
  }
  .note {
    font: 9.5pt/1.25 var(--serif-italic);
    color: var(--muted);
  }

  .masthead {
    display: flex;
    justify-content: space-between;
    padding-bottom: 4pt;
    border-bottom: 2.25pt double var(--outline);
    font: 9pt var(--caps);
    letter-spacing: 0.08em;
    color: var(--heading);
  }
  header {
    padding: 16pt 20pt 8pt;
    text-align: center;
    break-inside: avoid;
  }
  .masthead + header {
    padding-top: 30pt;
  }
  h1 {
    font: 23pt/1.12 var(--serif-semibold);
    text-wrap: balance;
  }
  .subtitle {
    margin-top: 3pt;
    font: 12pt/1.25 var(--serif-italic);
    color: var(--muted);
  }
  .ornament {
    display: flex;
    align-items: center;
    justify-content: center;
    margin-top: 8pt;
  }
  .ornament::before,
  .ornament::after {
    content: '';
    width: 36pt;
    border-top: 0.75pt solid var(--outline);
  }
  .ornament span {
    width: 4.5pt;
    height: 4.5pt;
    margin: 0 6pt;
    background: var(--danger);
    transform: rotate(45deg);
  }

  section {
    margin-top: 7pt;
  }
  .block {
    position: relative;
    padding: 4pt 0 0 20%;
    break-inside: avoid;
  }
  .first-block {
    padding-top: 7pt;
  }
  section + section .first-block,
  .condition-opening + section .first-block {
    border-top: 0.75pt solid var(--border);
  }
  h3 {
    position: absolute;
    top: 6pt;
    left: 0;
    font: 11pt/1.25 var(--caps);
    color: var(--heading);
  }
  .columns {
    display: flex;
    gap: 2.75%;
  }
  .columns > * {
    width: 31.5%;
  }
  dl.columns > :last-child {
    flex-grow: 1;
  }
</style>`;
