import { expect, test } from '@playwright/test';
import { extractText } from 'unpdf';
import { createDateFormats } from '@/lib/dates/dateFormats';
import { buildPdfFile } from '@/lib/report/exportFiles';
import { EN_GB, EN_US } from '@/test/builders';
import { buildDoseChangeDiary, buildExportDiary } from '@/test/exportDiaries';

const POINTS_PER_INCH = 72;
const NIGHT_CELL = /\b(\d{1,2}) ([DW])\b/g;

/** Prints as Android's WebView does, and resolves to each page's text with single spaces. */
async function printReport(page, diary, locale = EN_GB) {
  const { html, pageSize } = buildPdfFile(diary, {
    locale,
    dateFormats: createDateFormats(locale),
  });
  await page.setContent(html);
  const pdf = await page.pdf({
    width: `${pageSize.width / POINTS_PER_INCH}in`,
    height: `${pageSize.height / POINTS_PER_INCH}in`,
  });
  const { text: pageTexts } = await extractText(new Uint8Array(pdf));
  return pageTexts.map((text) => text.replace(/\s+/g, ' '));
}

/** A different note of 500 characters for every third night. */
function getNoteFields(index) {
  return { note: index % 3 === 0 ? `${`Entry ${index}:`.padEnd(496, ' slept deeply')}End.` : '' };
}

for (const [paperName, locale] of Object.entries({ A4: EN_GB, Letter: EN_US })) {
  for (const nightCount of [90, 730]) {
    const diary = buildExportDiary('DW'.repeat(nightCount / 2), { getFields: getNoteFields });

    test.describe(`${nightCount} nights on ${paperName}`, () => {
      test('prints every note once, whole and on one page', async ({ page }) => {
        const pageTexts = await printReport(page, diary, locale);

        const printedNotes = pageTexts.flatMap((text) => text.match(/Entry \d+:.*?End\./g) ?? []);
        expect(printedNotes).toEqual(diary.nightRecords.map(({ note }) => note).filter(Boolean));
      });

      test('prints every night once', async ({ page }) => {
        const pageTexts = await printReport(page, diary, locale);

        expect(pageTexts.flatMap((text) => text.match(NIGHT_CELL) ?? [])).toEqual(
          diary.nightRecords.map(
            ({ nightDate, outcome }) =>
              `${Number(nightDate.slice(8))} ${outcome === 'dry' ? 'D' : 'W'}`,
          ),
        );
      });
    });
  }

  test(`answers the clinician's questions on page 1 of ${paperName}`, async ({ page }) => {
    const { medications } = buildDoseChangeDiary();
    const profile = { usesAlarm: true, baselineWetNightsPerWeek: 7 };
    const diary = buildExportDiary('W'.repeat(365) + '-' + 'D'.repeat(364), {
      profile,
      medications,
    });

    const [firstPageText] = await printReport(page, diary, locale);

    for (const text of ['Sam', 'uses an alarm', '240 mcg', '7.0 to 0.0', '729 of 730', 'ICCS']) {
      expect(firstPageText).toContain(text);
    }
  });
}

test('prints markup in a note and a nickname as typed', async ({ page }) => {
  const notes = ['<3 & tired', '</div><script>document.body.remove()</script> &amp;'];
  const diary = buildExportDiary('DW', {
    profile: { nickname: '<!-- <b>Zoë' },
    getFields: (index) => ({ note: notes[index] }),
  });

  const [pageText] = await printReport(page, diary);

  for (const text of ['Night diary: <!-- <b>Zoë', ...notes]) expect(pageText).toContain(text);
});

test('prints the earlier dose for the nights before a dose change', async ({ page }) => {
  const [pageText] = await printReport(page, buildDoseChangeDiary());

  expect(pageText).toContain(
    'Desmopressin 120 mcg, bedtime 1 Jan 2027 to 7 Jan 2027 7 of 7 nights',
  );
});
