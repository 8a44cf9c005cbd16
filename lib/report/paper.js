/** All lengths are in points. */
export const PAGE_MARGIN = 36;

const A4 = { width: 595, height: 842 };
const LETTER = { width: 612, height: 792 };

/** The regions whose paper size is US Letter in Unicode CLDR. */
const LETTER_REGION_CODES = [
  'BZ',
  'CA',
  'CL',
  'CO',
  'CR',
  'GT',
  'MX',
  'NI',
  'PA',
  'PH',
  'PR',
  'SV',
  'US',
  'VE',
];

export function getPageSize(regionCode) {
  return LETTER_REGION_CODES.includes(regionCode) ? LETTER : A4;
}
