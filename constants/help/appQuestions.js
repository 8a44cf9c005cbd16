import { createFaqItem } from './helpItem';

export const APP_QUESTIONS = [
  createFaqItem('night-date', 'Which date does a night have?', [
    'A night has the date of the evening when you went to bed. So on Tuesday morning you check in for Monday night, and it shows on Monday in the calendar.',
    'The check-in always names both days, so you can be sure.',
  ]),
  createFaqItem('unrecorded-night', 'What if I missed a check-in?', [
    'That’s fine. Open Calendar, tap the grey night and fill it in. It counts towards your streaks and badges like any other.',
  ]),
  createFaqItem('mistake', 'What if I entered something wrong?', [
    'Open Calendar and tap that night to change it. If it should not be recorded at all, choose “Clear this night” at the end of the form. Your badges stay.',
    'To correct a dose, open Medications and choose “Change dose”. After a pause in a medication, choose “Start again”.',
  ]),
  createFaqItem('reminders', 'Can Morrow remind me to check in?', [
    'Yes. Switch on the daily reminder in Settings and choose a time. It comes only if last night is not recorded yet, and never says what the diary is for.',
  ]),
  createFaqItem('streaks', 'How are streaks counted?', [
    'Your dry streak is the number of dry nights in a row, up to the latest night you recorded. It starts again after a wet night, or after a night that isn’t recorded.',
    'Badges are yours to keep, whatever happens to a streak.',
  ]),
  createFaqItem('percentages', 'How are percentages worked out?', [
    'Only recorded nights count. If you recorded 8 nights and 6 were dry, that is 75% dry. A night you didn’t record is never counted as wet.',
    'For a medication, Morrow looks at the recorded nights between its start and end dates, and counts the ones when it was ticked as taken.',
  ]),
  createFaqItem('sharing', 'How do I share the diary with a doctor or nurse?', [
    'Open More, then Export. Choose the dates, then a PDF report or a CSV spreadsheet. You see a preview first, and you can leave out the nickname and the notes.',
    'Tap Share and choose where it goes.',
  ]),
  createFaqItem('diaries', 'Can more than one person have a diary?', [
    'Yes. Open More, then Diaries, to add a person or switch diary. Everyone has their own nights, medications and badges.',
  ]),
  createFaqItem('privacy', 'Who can see my diary?', [
    'Anyone who can open Morrow on this phone. To keep it private, switch on the app lock in Settings. It uses the phone’s own passcode, fingerprint or face.',
    'Morrow sends your diary nowhere unless you share an export, save a backup file or sign in to the optional account backup, which keeps a copy on Morrow’s server.',
  ]),
  createFaqItem('new-phone', 'How do I move to a new phone?', [
    'On the old phone, open Settings and save a backup file. It holds every diary, so keep it somewhere private. On the new phone, choose to restore on Morrow’s first screen and pick that file.',
    'If you use the account backup, sign in on the new phone with the same email address instead. If you use the app lock, switch it on again there.',
  ]),
  createFaqItem('deletion', 'How do I delete a diary?', [
    'To remove one person’s diary, open More, then Diaries. To delete everything, from this phone and from the account backup, open Settings and choose “Delete all data”.',
  ]),
];
