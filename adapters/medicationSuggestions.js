import { searchMedicines } from '@/lib/medicines';

export const medicationSuggestions = {
  /** @returns {Promise<{ name: string, genericName: string }[]>} */
  suggest: async (query) => searchMedicines(query),
};
