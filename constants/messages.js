/** A full disk is the one cause of a failed write that the user can put right. */
export const FREE_SPACE_ADVICE = 'Check that the phone has free space, then try again.';
