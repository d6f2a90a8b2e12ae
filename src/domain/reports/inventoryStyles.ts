import { html } from './html';

export const INVENTORY_STYLES = html`<style>
  .row {
    display: flex;
    align-items: center;
    gap: 8pt;
    padding: 4pt 0;
    border-bottom: 0.75pt solid var(--border);
    font-size: 9.5pt;
    line-height: 1.2;
    break-inside: avoid;
  }
  .row > div {
    flex: none;
  }
  .row > .description {
    flex: 1;
  }
  .row strong {
    font-size: 10.5pt;
    line-height: 1.1;
  }
  .row .note {
    font-size: 9pt;
  }
  .thumbnail {
    width: 52pt;
  }
  .thumbnail img {
    width: 52pt;
    height: 38pt;
    object-fit: contain;
  }
  .number {
    width: 46pt;
  }
  .size {
    width: 72pt;
  }
  .grade {
    width: 56pt;
    font: 9pt var(--caps);
  }
  .amounts {
    width: 80pt;
    text-align: right;
  }
  .column-headings {
    margin-top: 12pt;
  }
  .column-headings .row {
    border-bottom-color: var(--outline);
    font: 9pt var(--caps);
    color: var(--heading);
  }
</style>`;
