import { renderCalendar } from './renderCalendar';
import { renderChart } from './renderChart';
import { renderMedications, renderNotes, renderSigns } from './renderTables';
import { STYLES } from './styles';
import { html } from './template';

const ICCS_FOOTNOTE = html`<p>
  * The International Children’s Continence Society (ICCS) grades the reduction in wet nights: under
  50% no response, 50 to 99% partial response, 100% complete response.
</p>`;

function renderHeader({ title, rangeLabel, patientCaption }) {
  return html`<header>
    <div class="spread">
      <h1>${title}</h1>
      <b class="brand">Morrow</b>
    </div>
    <h2>${rangeLabel}</h2>
    <p class="muted">${patientCaption}</p>
  </header>`;
}

function renderFigures({ figures, reduction }) {
  const cards = figures.map(
    ({ value, label }) =>
      html`<div class="figure">
        <b>${value}</b>
        <p class="muted small">${label}</p>
      </div>`,
  );
  return html`<section>
    <div class="figures">${cards}</div>
    ${reduction && html`<p class="reduction"><b>${reduction.headline}*</b> · ${reduction.detail}</p>`}
  </section>`;
}

/** They precede the calendar, which keeps them on page 1 whatever its length. */
function renderFootnotes({ reduction }) {
  return html`<footer class="keep muted small">
    ${reduction && ICCS_FOOTNOTE}
    <p>
      Recorded at home. Nights that were not recorded are left out of every rate. This summary is
      not a diagnosis.
    </p>
  </footer>`;
}

/**
 * A whole HTML document that loads nothing and runs no script. Its `<title>` becomes the PDF's
 * title, which viewers show in place of the file name, so it is as neutral.
 *
 * @param {ReturnType<typeof import('../reportModel').buildReport>} report
 */
export function renderReport(report, dateFormats) {
  const sections = [
    renderHeader(report),
    renderFigures(report),
    renderChart(report.weeklyBars, dateFormats),
    renderSigns(report.signs),
    renderMedications(report.medicationRows),
    renderFootnotes(report),
    renderCalendar(report.calendar),
    renderNotes(report.notedNights, dateFormats),
  ];
  return html`<!doctype html>
    <html lang="en-GB">
      <head>
        <meta charset="utf-8" />
        <title>Morrow report</title>
        ${STYLES}
      </head>
      <body>
        ${sections}
      </body>
    </html>`.toString();
}
