/**
 * @typedef {object} Medicine
 * @property {string} genericName
 * @property {string[]} brandNames
 * @property {string} [notice] Safety text to show with the medicine.
 * @property {boolean} [restrictsFluids] Whether `notice` also belongs beside evening drinks.
 */

/** @type {Medicine[]} */
export const MEDICINES = [
  {
    genericName: 'Desmopressin',
    brandNames: ['DesmoMelt', 'Desmotabs', 'DDAVP', 'DDAVP Melt', 'Minirin', 'Minirin Melt'],
    notice:
      'With desmopressin, have only sips of drink from 1 hour before the dose until 8 hours after it. Too much fluid can cause seizures. Skip the dose if there is vomiting, diarrhoea or a fever.',
    restrictsFluids: true,
  },
  { genericName: 'Oxybutynin', brandNames: ['Ditropan', 'Lyrinel XL', 'Kentera', 'Oxytrol'] },
  { genericName: 'Tolterodine', brandNames: ['Detrol', 'Detrol LA'] },
  { genericName: 'Solifenacin', brandNames: ['Vesicare'] },
  {
    genericName: 'Imipramine',
    brandNames: ['Tofranil'],
    notice:
      'Taking too much imipramine is dangerous, so keep it locked away. It should not be stopped suddenly.',
  },
  { genericName: 'Mirabegron', brandNames: ['Betmiga', 'Myrbetriq'] },
  { genericName: 'Fesoterodine', brandNames: ['Toviaz'] },
  { genericName: 'Trospium', brandNames: ['Sanctura'] },
  { genericName: 'Propiverine', brandNames: [] },
  { genericName: 'Macrogol', brandNames: ['Movicol'] },
];
