import { createFaqItem } from './helpItem';
import { WARNING_SIGN_GROUPS } from './warningSigns';

export const GENERAL_QUESTIONS = [
  createFaqItem('fault', 'Is it anyone’s fault?', [
    'No. Bedwetting happens while you are asleep, so it is not something you can control.',
    'Nobody should ever be punished for a wet night.',
  ]),
  createFaqItem('causes', 'Why does it happen?', [
    'Your bladder is where your body keeps wee (also called pee or urine). Some people don’t wake up when it is full. Some make a lot of wee at night. Some have a bladder that holds less. It can also be a mix of these.',
    'Stress and worry can make bedwetting worse, but often the wetting is what causes the worry.',
  ]),
  createFaqItem('prevalence', 'How common is it?', [
    'Lots of people wet the bed. Out of every 100, it happens to about 15 at age 5, about 5 at age 10 and about 2 at age 15. It happens to about 1 in 100 adults too.',
    'It often runs in families.',
  ]),
  createFaqItem('outlook', 'Will it stop by itself?', [
    'It can. Each year, about 1 in 7 children who wet the bed become dry. If it happens every night, it is less likely to stop without help.',
    'You don’t have to wait. There is help for children under 7 too.',
  ]),
  createFaqItem('drinks', 'Should we cut down on drinks?', [
    'Not in the daytime. Just stay away from drinks with caffeine in them, and from big drinks in the last hour before bed.',
    'Go to the toilet regularly during the day, and again before bed.',
    'The medicine desmopressin has a stricter rule: only sips from 1 hour before the dose until 8 hours after it.',
  ]),
  createFaqItem('constipation', 'Can constipation cause it?', [
    'Yes. Constipation means finding it hard to poo. When the bowel is full of poo, it presses on the bladder.',
    'Tell your doctor or nurse, because constipation should be treated.',
  ]),
  createFaqItem('relapse', 'What if it has come back?', [
    'That is nobody’s fault, and treatment can be used again.',
    'If you had been dry for 6 months or more, ask a doctor to check.',
  ]),
  createFaqItem(
    'warning-signs',
    'When should we see a doctor?',
    WARNING_SIGN_GROUPS.flatMap(({ action, signs }) => [
      action,
      ...signs.map((sign) => `• ${sign}`),
    ]),
  ),
];

export const ALARM_QUESTIONS = [
  createFaqItem('alarm', 'How does an alarm work?', [
    'A sensor notices when wetting starts, and the alarm wakes you. Little by little, you learn to wake up or to hold on. About 2 in 3 people become dry this way.',
    'Give it 12 to 16 weeks, and talk to your doctor or nurse after the first 4. Keep using it until you have had 14 dry nights in a row.',
  ]),
  createFaqItem('alarm-sleeping', 'What if my child sleeps through the alarm?', [
    'That is usual at first. Wake them and help them to the toilet. Then change the bed and set the alarm again.',
  ]),
  createFaqItem('alarm-progress', 'Nights are still wet. Is the alarm working?', [
    'It may be. These are the early signs of progress:',
    '• Smaller wet patches',
    '• Waking up to the alarm',
    '• Wetting fewer times in a night',
    '• Waking up to use the toilet',
    '• Some dry nights',
  ]),
];

export const MEDICINE_QUESTIONS = [
  createFaqItem('desmopressin', 'What does desmopressin do?', [
    'It is a medicine that helps your body make less wee at night, sometimes from the very first night. It helps about 7 in 10 people. Wetting often comes back when the medicine stops.',
    'Always follow the fluid rule: have only sips of drink from 1 hour before the dose until 8 hours after it. Too much fluid can cause seizures (fits). Skip it if you are being sick, have diarrhoea or have a fever.',
    'Your doctor or nurse checks how it is going after 4 weeks. If you keep taking it, there is a break of one week every 3 months.',
  ]),
  createFaqItem('illness', 'What if I’m ill, or miss a dose?', [
    'Skip desmopressin if you are being sick (vomiting), have diarrhoea (runny poo) or have a fever. Skip it too whenever you need extra drinks.',
    'Never take a double dose to catch up.',
  ]),
];

export const CARER_QUESTIONS = [
  createFaqItem('lifting', 'Should I lift or wake my child?', [
    'Taking your child to the toilet in the night may keep the bed dry that night. It doesn’t teach their body to stay dry, though.',
  ]),
  createFaqItem('pull-ups', 'Are pull-ups all right?', [
    'Pull-ups (night-time nappies or diapers) are useful for trips away. Your doctor or nurse may suggest trying some nights without them.',
    'Leave them off while using an alarm.',
  ]),
  createFaqItem('rewards', 'Do rewards help?', [
    'Reward the things your child can control, like drinking well in the day, using the toilet before bed and helping to change the sheets.',
    'Don’t give rewards for dry nights, because those are not up to them.',
  ]),
];

export const TEEN_AND_ADULT_QUESTIONS = [
  createFaqItem('sleepovers', 'What about sleepovers and camps?', [
    'Make a plan with your doctor or nurse before you go, and tell one adult there who you trust.',
    'Pack spare clothes and a plastic bag. If you use protection at night, keep it inside your sleeping bag.',
  ]),
  createFaqItem('teenagers', 'Am I the only teenager this happens to?', [
    'No. About 1 in 50 people wet the bed at age 15. The same treatments are there for teenagers as for younger children.',
  ]),
  createFaqItem('adults', 'Can adults be treated?', [
    'Often, yes. It is worth asking again, even if what you tried before didn’t work.',
    'If the wetting started when you were an adult, ask a doctor to check it.',
  ]),
];
