/** Shown after a wet night, by `completedBy`. The night's date picks one, so it varies by day. */
export const ENCOURAGEMENTS = {
  self: [
    'Wet nights are nobody’s fault. Well done for checking in.',
    'Progress has ups and downs. Writing it down is what counts today.',
    'One night is only one night. Every check-in helps to show what works.',
    'It happens while you are asleep, so be kind to yourself today.',
  ],
  carer: [
    'Wet nights are nobody’s fault. Well done, both of you, for checking in.',
    'Progress has ups and downs. Writing it down is what counts today.',
    'One night is only one night. Every check-in helps to show what works.',
    'It happens in sleep, outside anyone’s control. A kind word goes a long way.',
  ],
};
