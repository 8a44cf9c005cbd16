import { DAYS_PER_WEEK } from '@/lib/dates/plainDates';
import { getBarLayout, hasAxisLabel, listBarLayers } from '@/lib/figures/chartGeometry';
import { html } from './template';

const WIDTH = 680;
const AXIS_WIDTH = 14;
const PLOT_HEIGHT = 98;
const LABEL_HEIGHT = 16;
const LABEL_WIDTH = 90;
const HALF_LABEL_TEXT_WIDTH = 32;
const MIN_COUNTED_BAR_WIDTH = 8;
const MAX_CORNER_RADIUS = 5;

function renderBar(bar, x, barWidth) {
  const radius = Math.min(MAX_CORNER_RADIUS, barWidth / 4);
  const layers = listBarLayers(bar, PLOT_HEIGHT).map(
    ({ state, y, height }) =>
      html`<rect
        class="${state}"
        x="${x}"
        y="${y}"
        width="${barWidth}"
        height="${height}"
        rx="${radius}"
      />`,
  );
  const hasCount = bar.dryCount > 0 && barWidth >= MIN_COUNTED_BAR_WIDTH;
  const count =
    hasCount &&
    html`<text class="count" x="${x + barWidth / 2}" y="${PLOT_HEIGHT - 3.5}"
      >${bar.dryCount}</text
    >`;
  return [layers, count];
}

function renderAxisLabel(text, barCenter) {
  const x = Math.min(Math.max(barCenter, HALF_LABEL_TEXT_WIDTH), WIDTH - HALF_LABEL_TEXT_WIDTH);
  return html`<text x="${x}" y="${PLOT_HEIGHT + LABEL_HEIGHT - 3}">${text}</text>`;
}

/** @param {import('@/lib/figures/weeklyBars').WeeklyBar[]} weeklyBars */
export function renderChart(weeklyBars, { formatDate }) {
  const barCount = weeklyBars.length;
  const { slotWidth, barWidth, barOffset } = getBarLayout({ barCount, width: WIDTH - AXIS_WIDTH });
  const bars = weeklyBars.map((bar, index) => {
    const x = AXIS_WIDTH + index * slotWidth + barOffset;
    const hasLabel = hasAxisLabel(index, { barCount, slotWidth, labelWidth: LABEL_WIDTH });
    return [
      renderBar(bar, x, barWidth),
      hasLabel && renderAxisLabel(formatDate(bar.from, 'dateShort'), x + barWidth / 2),
    ];
  });

  return html`<section class="keep">
    <div class="spread">
      <h2>Dry nights per week</h2>
      <p class="muted small">
        <i class="swatch dry"></i>Dry <i class="swatch wet"></i>Wet
        <i class="swatch unrecorded"></i>Not recorded
      </p>
    </div>
    <svg
      class="chart"
      viewBox="0 -1 ${WIDTH} ${PLOT_HEIGHT + LABEL_HEIGHT + 1}"
      text-anchor="middle"
    >
      <path class="unrecorded" d="M${AXIS_WIDTH} ${PLOT_HEIGHT}H${WIDTH}" />
      <text x="4" y="8">${DAYS_PER_WEEK}</text>
      <text x="4" y="${PLOT_HEIGHT}">0</text>
      ${bars}
    </svg>
  </section>`;
}
