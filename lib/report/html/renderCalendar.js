import { CALENDAR_LEGEND, formatCellSymbols } from '../reportCalendar';
import { html } from './template';

// Any 90 nights touch at most 4 months, so that range fits on page 1.
const MONTHS_PER_ROW = 4;

function renderCell(cell) {
  if (cell === null) return html`<div></div>`;
  const symbols = formatCellSymbols(cell);
  return html`<div class="night ${cell.state}">${cell.dayOfMonth}<b>${symbols}</b></div>`;
}

function renderMonth({ title, weeks }, weekdayLabels) {
  return html`<div class="month">
    <h3>${title}</h3>
    <div class="week muted">${weekdayLabels.map((label) => html`<div>${label}</div>`)}</div>
    ${weeks.map((week) => html`<div class="week">${week.map(renderCell)}</div>`)}
  </div>`;
}

function renderMonthRows({ months, weekdayLabels }) {
  const renderedMonths = months.map((month) => renderMonth(month, weekdayLabels));
  return Array.from({ length: Math.ceil(months.length / MONTHS_PER_ROW) }, (_, rowIndex) => {
    const row = renderedMonths.slice(rowIndex * MONTHS_PER_ROW, (rowIndex + 1) * MONTHS_PER_ROW);
    // Empty slots give the months of a short last row the width of those above.
    while (rowIndex > 0 && row.length < MONTHS_PER_ROW) row.push(html`<div class="month"></div>`);
    return html`<div class="keep"><div class="months">${row}</div></div>`;
  });
}

export function renderCalendar(calendar) {
  const [firstRow, ...otherRows] = renderMonthRows(calendar);
  return html`<section class="keep">
      <div class="spread">
        <h2>Calendar</h2>
        <p class="muted small">${CALENDAR_LEGEND}</p>
      </div>
      ${firstRow}
    </section>
    ${otherRows}`;
}
