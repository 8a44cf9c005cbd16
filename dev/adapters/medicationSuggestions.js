const FIXED_SUGGESTIONS = [
  { name: 'Desmopressin', genericName: 'Desmopressin' },
  { name: 'DesmoMelt', genericName: 'Desmopressin' },
  { name: 'Oxybutynin', genericName: 'Oxybutynin' },
];

export const medicationSuggestions = { suggest: async () => FIXED_SUGGESTIONS };
