import { buildReminderSchedule, getReminderTarget } from '../reminders';

const SAM = { id: 'sam', treatmentStart: '2027-01-01', reminderTime: '08:00' };
const ROBIN = { ...SAM, id: 'robin' };
const EARLY_ROBIN = { ...ROBIN, reminderTime: '07:45' };

const buildRecordedNight = ({ id }, nightDate = '2027-01-10') => ({ profileId: id, nightDate });

function buildSchedule({ profiles = [SAM], recordedNights = [], now = '2027-01-11T07:30' } = {}) {
  return buildReminderSchedule({ profiles, recordedNights, now: new Date(now) });
}

describe('buildReminderSchedule', () => {
  it('schedules each reminder on the morning after its night', () => {
    expect(buildSchedule()[0]).toMatchObject({
      date: new Date(2027, 0, 11, 8, 0),
      data: { nightDate: '2027-01-10', reminderTime: '08:00' },
    });
  });

  it('schedules 30 mornings', () => {
    expect(buildSchedule()).toHaveLength(30);
  });

  it('skips a time that has passed', () => {
    expect(buildSchedule({ now: '2027-01-11T08:00' })[0].data.nightDate).toBe('2027-01-11');
  });

  it('schedules nothing for a profile without a reminder time', () => {
    expect(buildSchedule({ profiles: [{ ...SAM, reminderTime: null }] })).toEqual([]);
  });

  it('skips nights before the treatment start', () => {
    const profiles = [{ ...SAM, treatmentStart: '2027-01-11' }];

    expect(buildSchedule({ profiles })[0].data.nightDate).toBe('2027-01-11');
  });

  it('skips only the recorded night', () => {
    const schedule = buildSchedule({ recordedNights: [buildRecordedNight(SAM, '2027-01-11')] });

    expect(schedule.slice(0, 2).map(({ data }) => data.nightDate)).toEqual([
      '2027-01-10',
      '2027-01-12',
    ]);
  });

  // Between them, the two ranges cross a change in each of the test time zones.
  it.each(['2027-03-10T07:00', '2027-09-20T07:00'])(
    'keeps the local hour across daylight saving changes after %s',
    (now) => {
      const hours = buildSchedule({ now }).map(({ date }) => date.getHours());

      expect(new Set(hours)).toEqual(new Set([8]));
    },
  );

  it('puts the instant in the id, so that a time zone change replaces the notification', () => {
    expect(buildSchedule()[0].id).toBe(`2027-01-10_08:00_${new Date(2027, 0, 11, 8).getTime()}`);
  });

  it('uses neutral text', () => {
    expect(buildSchedule()[0]).toMatchObject({
      title: 'Morrow',
      body: 'Time for your daily check-in.',
    });
  });

  it('shares one notification between profiles with the same time', () => {
    expect(buildSchedule({ profiles: [SAM, ROBIN] })).toHaveLength(30);
  });

  it('keeps a shared notification while one of its profiles is unrecorded', () => {
    const recordedNights = [buildRecordedNight(SAM)];

    const [reminder] = buildSchedule({ profiles: [SAM, ROBIN], recordedNights });

    expect(reminder.data.nightDate).toBe('2027-01-10');
  });

  it('drops a shared notification once all of its profiles are recorded', () => {
    const recordedNights = [buildRecordedNight(SAM), buildRecordedNight(ROBIN)];

    const [reminder] = buildSchedule({ profiles: [SAM, ROBIN], recordedNights });

    expect(reminder.data.nightDate).toBe('2027-01-11');
  });

  it('drops only the time of the recorded profile', () => {
    const recordedNights = [buildRecordedNight(EARLY_ROBIN)];

    const [reminder] = buildSchedule({ profiles: [SAM, EARLY_ROBIN], recordedNights });

    expect(reminder.data).toEqual({ nightDate: '2027-01-10', reminderTime: '08:00' });
  });

  it('keeps the soonest 60 notifications', () => {
    const profiles = [{ ...SAM, id: 'alex', reminderTime: '09:00' }, SAM, EARLY_ROBIN];

    const schedule = buildSchedule({ profiles });

    expect(schedule).toHaveLength(60);
    expect(schedule.at(-1).data).toEqual({ nightDate: '2027-01-29', reminderTime: '09:00' });
  });
});

describe('getReminderTarget', () => {
  function getTarget({ profiles, recordedNights = [], reminderTime = '08:00' }) {
    const diaries = { profiles, activeProfile: SAM, recordedNights };
    return getReminderTarget({ nightDate: '2027-01-10', reminderTime }, diaries);
  }

  it('prefers the active profile', () => {
    expect(getTarget({ profiles: [ROBIN, SAM] })).toEqual({ profileId: 'sam', isDue: true });
  });

  it('chooses the profile whose check-in is due', () => {
    const target = getTarget({ profiles: [SAM, ROBIN], recordedNights: [buildRecordedNight(SAM)] });

    expect(target).toEqual({ profileId: 'robin', isDue: true });
  });

  it('chooses among the profiles with the time of the reminder', () => {
    const target = getTarget({
      profiles: [SAM, EARLY_ROBIN],
      recordedNights: [buildRecordedNight(EARLY_ROBIN)],
      reminderTime: '07:45',
    });

    expect(target).toEqual({ profileId: 'robin', isDue: false });
  });

  it('skips a profile whose treatment started after the night', () => {
    const target = getTarget({
      profiles: [{ ...EARLY_ROBIN, id: 'alex', treatmentStart: '2027-01-11' }, EARLY_ROBIN],
      recordedNights: [buildRecordedNight(EARLY_ROBIN)],
      reminderTime: '07:45',
    });

    expect(target).toEqual({ profileId: 'robin', isDue: false });
  });

  it('chooses among all profiles when none has that time any more', () => {
    const target = getTarget({ profiles: [ROBIN, SAM], reminderTime: '06:00' });

    expect(target).toEqual({ profileId: 'sam', isDue: true });
  });
});
