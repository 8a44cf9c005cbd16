import { APP_QUESTIONS } from './appQuestions';
import {
  ALARM_QUESTIONS,
  CARER_QUESTIONS,
  GENERAL_QUESTIONS,
  MEDICINE_QUESTIONS,
  TEEN_AND_ADULT_QUESTIONS,
} from './bedwettingQuestions';

export const FAQ_GROUPS = [
  { title: 'About bedwetting', items: GENERAL_QUESTIONS },
  { title: 'Alarms', items: ALARM_QUESTIONS },
  { title: 'Medicines', items: MEDICINE_QUESTIONS },
  { title: 'For parents and carers', items: CARER_QUESTIONS },
  { title: 'For teenagers and adults', items: TEEN_AND_ADULT_QUESTIONS },
  { title: 'Using Morrow', items: APP_QUESTIONS },
];
