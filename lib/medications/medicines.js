import { MEDICINES } from '@/constants/medicines';

/** Ignores letter case, spacing, punctuation and accents: "Desmo-melt" equals "DesmoMelt". */
function normalizeName(name) {
  return name
    .normalize('NFD')
    .toLowerCase()
    .replace(/[^a-z0-9]/g, '');
}

function listNames({ genericName, brandNames }) {
  return [genericName, ...brandNames];
}

/**
 * The generic and brand names that contain `query`, those that start with it first.
 *
 * @returns {{ name: string, genericName: string }[]}
 */
export function searchMedicines(query) {
  const normalizedQuery = normalizeName(query);
  if (normalizedQuery === '') return [];

  const getMatchIndex = ({ name }) => normalizeName(name).indexOf(normalizedQuery);
  const suggestions = MEDICINES.flatMap((medicine) =>
    listNames(medicine).map((name) => ({ name, genericName: medicine.genericName })),
  );
  return [
    ...suggestions.filter((suggestion) => getMatchIndex(suggestion) === 0),
    ...suggestions.filter((suggestion) => getMatchIndex(suggestion) > 0),
  ];
}

/**
 * The medicine that free text such as "desmopressin melt" names. If the text names several, one
 * with a notice is preferred, so that the notice is shown.
 *
 * @returns {import('@/constants/medicines').Medicine | null}
 */
export function findMedicine(name) {
  const normalizedText = normalizeName(name);
  const matches = MEDICINES.filter((medicine) =>
    listNames(medicine).some((knownName) => normalizedText.includes(normalizeName(knownName))),
  );
  return matches.find((medicine) => medicine.notice) ?? matches[0] ?? null;
}
