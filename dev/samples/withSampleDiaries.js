import { prepareDatabase } from '@/db/database';
import { listProfiles } from '@/db/profiles';
import { getLastNightDate } from '@/lib/nightDates';
import { generateDiary } from './generateDiary';
import { seedDiary } from './seedDiary';

const SAMPLES = {
  new: { nightCount: 10, unrecordedRate: 1, medicatedNightCount: 0 },
  'three-nights': { nightCount: 4, medicatedNightCount: 0 },
  'ten-nights': { nightCount: 11 },
  child: {
    nightCount: 90,
    unrecordedRate: 0.05,
    medicatedNightCount: 45,
    profile: { nickname: 'Robin', birthYear: 2018, completedBy: 'carer' },
  },
  adult: {
    nightCount: 200,
    unrecordedRate: 0.03,
    profile: { nickname: 'Alex', birthYear: 1994, usesAlarm: false },
  },
  'ten-years': { nightCount: 3651 },
};

/** Last night is left unrecorded, so that a sample opens on the quick check-in. */
function generateSample(sampleName, now) {
  if (!Object.hasOwn(SAMPLES, sampleName)) {
    throw new RangeError(
      `sample (${sampleName}) must be one of ${Object.keys(SAMPLES).join(', ')}`,
    );
  }
  const lastNightDate = getLastNightDate(now);
  const diary = generateDiary({ ...SAMPLES[sampleName], lastNightDate });
  const nightRecords = diary.nightRecords.filter(({ nightDate }) => nightDate < lastNightDate);
  return { ...diary, nightRecords };
}

/** Wraps the `sqlite` adapter so that a database without profiles receives the named samples. */
export function withSampleDiaries(sqlite, sampleNames) {
  return {
    async openDatabase() {
      const connection = await sqlite.openDatabase();
      if (sampleNames.length === 0) return connection;

      const database = await prepareDatabase(connection);
      if ((await database.read(listProfiles)).length > 0) return connection;

      for (const [index, sampleName] of sampleNames.entries()) {
        // Diaries are listed by createdAt, so each sample gets a later one.
        const now = new Date(Date.now() + index);
        await seedDiary(database, generateSample(sampleName, now), now);
      }
      return connection;
    },
  };
}
