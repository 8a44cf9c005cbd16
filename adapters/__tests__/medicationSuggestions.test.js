import { medicationSuggestions } from '../medicationSuggestions';

it('answers from the bundled list', async () => {
  await expect(medicationSuggestions.suggest('tofr')).resolves.toEqual([
    { name: 'Tofranil', genericName: 'Imipramine' },
  ]);
});
