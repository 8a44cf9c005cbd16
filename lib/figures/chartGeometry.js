/** Chart geometry in SVG coordinates (y grows downward), shared by the screens and the report. */
import { DAYS_PER_WEEK } from '@/lib/dates/plainDates';

const BAR_WIDTH_RATIO = 0.76;
const MAX_BAR_WIDTH = 56;

/**
 * Divides `width` into one slot per bar. Bar `index` starts at `index * slotWidth + barOffset`.
 * The slots overflow `width` when they would be narrower than `minSlotWidth`.
 */
export function getBarLayout({ barCount, width, minSlotWidth = 0 }) {
  const slotWidth = Math.max(minSlotWidth, width / barCount);
  const barWidth = Math.min(MAX_BAR_WIDTH, slotWidth * BAR_WIDTH_RATIO);
  return { slotWidth, barWidth, barOffset: (slotWidth - barWidth) / 2 };
}

/**
 * The rectangles of a weekly bar on a scale of 7 nights, in drawing order. Each reaches the
 * baseline and is partly covered by the next, so that rounded corners leave no gap.
 *
 * @returns {{ state: 'unrecorded' | 'wet' | 'dry', y: number, height: number }[]}
 */
export function listBarLayers({ dryCount, wetCount, unrecordedCount }, chartHeight) {
  const layers = [
    { state: 'unrecorded', ownCount: unrecordedCount, lowerCount: dryCount + wetCount },
    { state: 'wet', ownCount: wetCount, lowerCount: dryCount },
    { state: 'dry', ownCount: dryCount, lowerCount: 0 },
  ];
  return layers
    .filter(({ ownCount }) => ownCount > 0)
    .map(({ state, ownCount, lowerCount }) => {
      const height = (chartHeight * (ownCount + lowerCount)) / DAYS_PER_WEEK;
      return { state, y: chartHeight - height, height };
    });
}

/** Whether a bar carries an axis label: the last does, and each one `labelWidth` before it. */
export function hasAxisLabel(index, { barCount, slotWidth, labelWidth }) {
  return (barCount - 1 - index) % Math.ceil(labelWidth / slotWidth) === 0;
}

/** A label's x relative to its slot: centred on the bar, but never past an end of the chart. */
export function getAxisLabelOffset(index, { barCount, slotWidth, labelWidth }) {
  const centeredX = (index + 0.5) * slotWidth - labelWidth / 2;
  return Math.max(0, Math.min(centeredX, barCount * slotWidth - labelWidth)) - index * slotWidth;
}

/** A ring that fills a square of side `size`; `arcLength` is `percent` of its circumference. */
export function getRingGeometry({ size, strokeWidth, percent }) {
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  return { center: size / 2, radius, circumference, arcLength: (circumference * percent) / 100 };
}
