/**
 * Whatever must stay on one page is a `.keep` block in normal flow, the one case of `break-inside`
 * that WebKit and Chromium both honour; table rows and flex items are not. Widths are relative,
 * because WebKit prints a CSS pixel at 0.8 pt and Chromium at 0.75 pt.
 */
import colors from '@/constants/colors.json';
import { PAGE_MARGIN } from '../paper';
import { html } from './template';

const { light } = colors;

export const STYLES = html`<style>
  /* iOS takes its margins from the print call. Only iOS has this property, so it never adds both. */
  @supports not (-webkit-touch-callout: none) {
    @page {
      margin: ${PAGE_MARGIN}pt;
      @bottom-right {
        content: 'Page ' counter(page) ' of ' counter(pages);
        font: 10px sans-serif;
        color: ${light.mutedForeground};
      }
    }
  }
  * {
    box-sizing: border-box;
    margin: 0;
  }
  body {
    padding: 0 1px;
    font:
      12px/1.35 -apple-system,
      Roboto,
      Helvetica,
      Arial,
      sans-serif;
    color: ${light.foreground};
    overflow-wrap: anywhere;
    -webkit-text-size-adjust: none;
    -webkit-print-color-adjust: exact;
    print-color-adjust: exact;
  }
  h1 {
    font-size: 24px;
    line-height: 1.25;
  }
  h2 {
    font-size: 14px;
  }
  h3 {
    font-size: 12px;
  }
  section {
    padding-top: 14px;
  }
  .keep {
    break-inside: avoid;
  }
  .muted {
    color: ${light.mutedForeground};
  }
  .small {
    font-size: 10.5px;
  }
  .spread {
    display: flex;
    justify-content: space-between;
    align-items: baseline;
    gap: 16px;
  }
  .brand {
    flex: none;
    font-size: 15px;
    color: ${light.primary};
  }
  header {
    padding-bottom: 8px;
    border-bottom: 3px solid ${light.primary};
  }
  footer {
    padding-top: 6px;
  }

  .figures {
    display: flex;
    gap: 10px;
  }
  .figure {
    flex: 1;
    padding: 8px 12px;
    border: 1px solid ${light.switchTrack};
    border-radius: 12px;
  }
  .figure b {
    display: block;
    font-size: 21px;
  }
  .reduction {
    margin-top: 8px;
    padding: 6px 12px;
    border-radius: 10px;
    background: ${light.primarySoft};
  }

  .chart {
    display: block;
    width: 100%;
    margin-top: 4px;
    font-size: 10px;
    fill: ${light.mutedForeground};
  }
  .chart .count {
    font-weight: bold;
    fill: ${light.dryForeground};
  }
  .swatch {
    display: inline-block;
    width: 9px;
    height: 9px;
    margin: 0 4px 0 12px;
    border-radius: 2px;
  }
  .dry {
    color: ${light.dryForeground};
    background: ${light.dry};
    fill: ${light.dry};
  }
  .wet {
    color: ${light.wetForeground};
    background: ${light.wet};
    fill: ${light.wet};
  }
  /* An outline, since the app's grey and blue are the same shade in greyscale. */
  .unrecorded {
    color: ${light.mutedForeground};
    border: 1px solid ${light.switchTrack};
    fill: ${light.card};
    stroke: ${light.switchTrack};
  }

  .row {
    display: flex;
    gap: 12px;
    padding: 4px 0;
    border-bottom: 1px solid ${light.border};
  }
  .row > * {
    flex: 1;
  }
  .row.head {
    font-weight: bold;
    border-color: ${light.switchTrack};
  }
  .signs .row > :first-child {
    flex: 0 0 40%;
  }
  .medications .row > :first-child {
    flex: 0.75;
  }
  .notes .row > :first-child {
    flex: 0 0 33%;
  }
  .note {
    white-space: pre-wrap;
  }

  .months {
    display: flex;
    gap: 14px;
    padding: 6px 0 4px;
  }
  .month {
    flex: 0 1 33%;
  }
  .week {
    display: flex;
    gap: 2px;
    margin-top: 2px;
    font-size: 9px;
    line-height: 11px;
    text-align: center;
    white-space: nowrap;
  }
  .week > * {
    flex: 1;
    min-width: 0;
  }
  .night {
    height: 25px;
    border-radius: 5px;
    display: flex;
    flex-direction: column;
    justify-content: center;
  }
</style>`;
