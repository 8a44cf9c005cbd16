import { createDateFormats } from '@/lib/dates/dateFormats';
import { buildDose, EN_GB, EN_US } from '@/test/builders';
import { DESMOPRESSIN } from '@/test/diaries';
import { buildExportDiary } from '@/test/exportDiaries';
import { buildCsvFile, buildPdfFile } from '../exportFiles';
import { getSharedDiary } from '../sharedDiary';

const buildPdf = (diary, locale = EN_GB) =>
  buildPdfFile(diary, { locale, dateFormats: createDateFormats(locale) });

/** Every field that a user types holds `text`. */
function buildDiaryWithText(nickname, text) {
  const medication = { ...DESMOPRESSIN, name: text, doseText: text };
  const getFields = (index) => ({ note: text, doses: index === 0 ? [buildDose(medication)] : [] });
  return buildExportDiary('DW', { profile: { nickname }, medications: [medication], getFields });
}

describe.each([
  ['csv', buildCsvFile],
  ['pdf', buildPdf],
])('%s file', (extension, buildFile) => {
  const serializeFile = (diary, inclusions) =>
    JSON.stringify(buildFile(getSharedDiary(diary, inclusions)));

  it('is named after its dates only', () => {
    expect(buildFile(buildExportDiary('DW')).fileName).toBe(
      `Morrow-2027-01-01-to-2027-01-02.${extension}`,
    );
  });

  it('holds an omitted nickname nowhere', () => {
    const diary = buildDiaryWithText('Robin', 'For ROBIN');

    const file = serializeFile(diary, { includeNickname: false, includeNotes: true });

    expect(file).toContain('For [name]');
    expect(file).not.toMatch(/robin/i);
  });

  it('holds no omitted note', () => {
    const diary = buildExportDiary('D', { getFields: () => ({ note: 'Sleepover' }) });

    expect(serializeFile(diary, { includeNickname: true, includeNotes: false })).not.toContain(
      'Sleepover',
    );
  });
});

it.each([
  [EN_GB, { width: 595, height: 842 }],
  [EN_US, { width: 612, height: 792 }],
  [
    { ...EN_GB, regionCode: null },
    { width: 595, height: 842 },
  ],
])('chooses the paper size of region $regionCode', (locale, expected) => {
  expect(buildPdf(buildExportDiary('D'), locale).pageSize).toEqual(expected);
});

it('escapes markup in every field that a user types', () => {
  const { html } = buildPdf(buildDiaryWithText('<img src=x>', '<img src="x"> & \''));

  expect(html).toContain('&lt;img src=&quot;x&quot;&gt; &amp; &#39;');
  expect(html).not.toContain('<img');
});

it('refers to no resource and holds no script', () => {
  expect(buildPdf(buildExportDiary('DW')).html).not.toMatch(
    /<script|<link|url\(|@import|src=|href=/,
  );
});

it.each([
  [6, true],
  [null, false],
])(
  'names the ICCS bands only beside a reduction (baseline %s)',
  (baselineWetNightsPerWeek, expected) => {
    const diary = buildExportDiary('D'.repeat(14), { profile: { baselineWetNightsPerWeek } });

    expect(buildPdf(diary).html.includes('ICCS')).toBe(expected);
  },
);
