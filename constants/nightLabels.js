export const OUTCOME_LABELS = { dry: 'Dry', wet: 'Wet' };

export const PATCH_SIZE_LABELS = { small: 'Small', medium: 'Medium', large: 'Large' };

/** Indexed by `mood - 1`. */
export const MOOD_LABELS = ['Very low', 'Low', 'Okay', 'Good', 'Great'];

export const TIME_OF_DAY_LABELS = { morning: 'Morning', evening: 'Evening', bedtime: 'Bedtime' };

/** The night states that are counted, in the order of every legend. */
export const LEGEND_LABELS = { ...OUTCOME_LABELS, unrecorded: 'Not recorded' };
