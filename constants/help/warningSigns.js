/** Most urgent first. */
export const WARNING_SIGN_GROUPS = [
  {
    urgency: 'emergency',
    title: 'Get help now',
    action: 'Call your local emergency number if:',
    signs: [
      'Someone taking desmopressin has a seizure (a fit), is confused, or has a headache and feels sick.',
      'Someone has taken too much imipramine, or another child has swallowed it.',
    ],
  },
  {
    urgency: 'sameDay',
    title: 'Get help today',
    action: 'Speak to a doctor the same day about:',
    signs: [
      'Being thirstier than before, weeing much more, losing weight or being very tired.',
      'New wetting while feeling unwell.',
      'Weak legs, or walking differently.',
      'Pain when weeing, or wee that is pink or red.',
    ],
  },
  {
    urgency: 'appointment',
    title: 'Book an appointment',
    action: 'Arrange to see your doctor or nurse about:',
    signs: [
      'Wetting that comes back after 6 dry months.',
      'Wetting in the daytime, or having to rush to the toilet.',
      'Constipation (finding it hard to poo), or poo accidents.',
      'Snoring, or pauses in breathing.',
      'Feeling upset about bedwetting, at any age.',
      'Treatment that is not working.',
      'Wetting that starts when you are an adult.',
    ],
  },
];
