import { findMedicine, searchMedicines } from '../medicines';

const searchNames = (query) => searchMedicines(query).map(({ name }) => name);

describe('searchMedicines', () => {
  it('matches a generic name', () => {
    expect(searchMedicines('oxyb')).toEqual([{ name: 'Oxybutynin', genericName: 'Oxybutynin' }]);
  });

  it('gives the generic name of a brand', () => {
    expect(searchMedicines('vesi')).toEqual([{ name: 'Vesicare', genericName: 'Solifenacin' }]);
  });

  it.each(['DESMOMELT', '  desmo melt ', 'Desmo-Melt', 'désmomelt'])(
    'ignores the formatting of %p',
    (query) => {
      expect(searchNames(query)).toEqual(['DesmoMelt']);
    },
  );

  it('lists names that start with the query before names that contain it', () => {
    expect(searchNames('tro')).toEqual(['Trospium', 'Ditropan', 'Oxytrol', 'Detrol', 'Detrol LA']);
  });

  it.each(['', '   ', '.*', 'paracetamol'])('finds nothing for %p', (query) => {
    expect(searchMedicines(query)).toEqual([]);
  });
});

describe('findMedicine', () => {
  it.each([
    ['desmopressin melt', 'Desmopressin'],
    ['Desmo Melt 120mcg', 'Desmopressin'],
    ['bedtime DDAVP', 'Desmopressin'],
    ['TOFRANIL', 'Imipramine'],
  ])('recognises %p as %s', (name, expected) => {
    expect(findMedicine(name).genericName).toBe(expected);
  });

  it('gives the fluid rule for a desmopressin brand', () => {
    expect(findMedicine('Minirin')).toMatchObject({
      notice: expect.stringContaining('from 1 hour before the dose until 8 hours after'),
      restrictsFluids: true,
    });
  });

  it('gives the overdose notice for imipramine', () => {
    expect(findMedicine('imipramine').notice).toContain('keep it locked away');
  });

  it('prefers the medicine with a notice when the text names two', () => {
    expect(findMedicine('oxybutynin and imipramine').genericName).toBe('Imipramine');
  });

  it.each(['', 'Vitamin D'])('returns null for %p', (name) => {
    expect(findMedicine(name)).toBeNull();
  });
});
