import {
  getAxisLabelOffset,
  getBarLayout,
  getRingGeometry,
  hasAxisLabel,
  listBarLayers,
} from '../chartGeometry';

describe('getBarLayout', () => {
  it('centres each bar in an equal share of the width', () => {
    expect(getBarLayout({ barCount: 6, width: 300 })).toEqual({
      slotWidth: 50,
      barWidth: 38,
      barOffset: 6,
    });
  });

  it('overflows the width to keep minSlotWidth', () => {
    expect(getBarLayout({ barCount: 520, width: 300, minSlotWidth: 24 }).slotWidth).toBe(24);
  });

  it('limits the width of a single bar', () => {
    expect(getBarLayout({ barCount: 1, width: 300 }).barWidth).toBe(56);
  });
});

describe('listBarLayers', () => {
  it('stacks dry below wet below unrecorded', () => {
    expect(listBarLayers({ dryCount: 3, wetCount: 2, unrecordedCount: 1 }, 70)).toEqual([
      { state: 'unrecorded', y: 10, height: 60 },
      { state: 'wet', y: 20, height: 50 },
      { state: 'dry', y: 40, height: 30 },
    ]);
  });

  it('draws a week without records as unrecorded only', () => {
    expect(listBarLayers({ dryCount: 0, wetCount: 0, unrecordedCount: 7 }, 70)).toEqual([
      { state: 'unrecorded', y: 0, height: 70 },
    ]);
  });
});

it('spaces axis labels backward from the last bar', () => {
  const layout = { barCount: 8, slotWidth: 20, labelWidth: 50 };

  expect([0, 1, 2, 3, 4, 5, 6, 7].filter((index) => hasAxisLabel(index, layout))).toEqual([
    1, 4, 7,
  ]);
});

it.each([
  ['starts the first label with the chart', 0, 0],
  ['centres a label on its bar', 3, -15],
  ['ends the last label with the chart', 7, -30],
])('%s', (_, index, expectedOffset) => {
  expect(getAxisLabelOffset(index, { barCount: 8, slotWidth: 20, labelWidth: 50 })).toBe(
    expectedOffset,
  );
});

it('fits the ring and its stroke in the square', () => {
  expect(getRingGeometry({ size: 110, strokeWidth: 10, percent: 25 })).toEqual({
    center: 55,
    radius: 50,
    circumference: expect.closeTo(314.16),
    arcLength: expect.closeTo(78.54),
  });
});
