/** Builds the arguments of the files adapter from a result of `getSharedDiary`. */
import { buildCsv } from './csv';
import { renderReport } from './html/renderReport';
import { getPageSize, PAGE_MARGIN } from './paper';
import { buildReport } from './reportModel';

/** A file name shows in notifications and inboxes, so it names neither the person nor the subject. */
function getFileName({ from, to }, extension) {
  return `Morrow-${from}-to-${to}.${extension}`;
}

export function buildCsvFile(diary) {
  return {
    fileName: getFileName(diary.range, 'csv'),
    text: buildCsv(diary),
    mimeType: 'text/csv',
    uti: 'public.comma-separated-values-text',
  };
}

export function buildPdfFile(diary, localization) {
  return {
    fileName: getFileName(diary.range, 'pdf'),
    html: renderReport(buildReport(diary, localization), localization.dateFormats),
    pageSize: getPageSize(localization.locale.regionCode),
    margin: PAGE_MARGIN,
  };
}
