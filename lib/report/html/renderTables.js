import { formatNoteLabel } from '../reportModel';
import { html } from './template';

const renderCell = (text) => html`<div>${text}</div>`;
const renderRow = (cells) => html`<div class="keep"><div class="row">${cells}</div></div>`;

/** The head shares a block with the first row, so that it never ends a page. */
function renderTable(className, columnTitles, [firstRow, ...otherRows]) {
  return html`<section class="${className}">
    <div class="keep">
      <div class="row head">${columnTitles.map(renderCell)}</div>
      ${renderRow(firstRow)}
    </div>
    ${otherRows.map(renderRow)}
  </section>`;
}

export function renderSigns({ columnTitles, rows }) {
  return renderTable(
    'signs',
    ['Signs of progress', ...columnTitles],
    rows.map(({ label, cells }) => [label, ...cells].map(renderCell)),
  );
}

export function renderMedications(medicationRows) {
  if (medicationRows.length === 0) {
    return renderTable('medications', ['Medication'], [[renderCell('None in this range')]]);
  }
  return renderTable(
    'medications',
    ['Medication', 'Dose', 'Dates', 'Taken'],
    medicationRows.map(({ name, dose, dates, adherence }) =>
      [name, dose, dates, adherence].map(renderCell),
    ),
  );
}

export function renderNotes(notedNights, dateFormats) {
  if (notedNights.length === 0) return null;
  const rows = notedNights.map((night) => [
    html`<div class="muted">${formatNoteLabel(night, dateFormats)}</div>`,
    html`<div class="note" dir="auto">${night.note}</div>`,
  ]);
  return renderTable('notes', ['Night', 'Note'], rows);
}
