import { searchMedicines } from '@/lib/medications/medicines';

export const medicationSuggestions = {
  /** @returns {Promise<{ name: string, genericName: string }[]>} */
  suggest: async (query) => searchMedicines(query),
};
