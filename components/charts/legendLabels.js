import { OUTCOME_LABELS } from '@/constants/nightLabels';

/** The night states that are counted, in the order of every legend. */
export const LEGEND_LABELS = { ...OUTCOME_LABELS, unrecorded: 'Not recorded' };
