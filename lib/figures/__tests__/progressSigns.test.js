import { buildNightRecord } from '@/test/builders';
import { countProgressSigns } from '../progressSigns';

function countSigns(answersByNight) {
  const nightRecords = answersByNight.map((answers, index) =>
    buildNightRecord({ nightDate: `2027-01-0${index + 1}`, outcome: 'wet', ...answers }),
  );
  return countProgressSigns(nightRecords, { from: '2027-01-01', to: '2027-01-04' });
}

it('counts waking to the alarm over the nights that answer it', () => {
  const signs = countSigns([{ wokeToAlarm: true }, { wokeToAlarm: false }, { wokeToAlarm: null }]);

  expect(signs.wokeToAlarm).toEqual({ yesCount: 1, answeredCount: 2 });
});

it('counts each patch size', () => {
  const signs = countSigns(
    ['small', 'large', null, 'small'].map((size) => ({ wetPatchSize: size })),
  );

  expect(signs.wetPatchSize).toEqual({ small: 2, medium: 0, large: 1, answeredCount: 3 });
});

it('counts the nights with 2 or more episodes', () => {
  const signs = countSigns([{ wetEpisodes: 1 }, { wetEpisodes: 2 }, { wetEpisodes: 5 }]);

  expect(signs.multipleEpisodeCount).toBe(2);
});

it('ignores nights outside the range', () => {
  const signs = countSigns([{ wokeToToilet: true }, {}, {}, {}, { wokeToToilet: true }]);

  expect(signs.wokeToToilet).toEqual({ yesCount: 1, answeredCount: 4 });
});
