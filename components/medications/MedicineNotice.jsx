import { Notice } from '@/components/ui/Notice';
import { findMedicine } from '@/lib/medications/medicines';

/** The safety notice of the medicine that `name` refers to, if it has one. */
export function MedicineNotice({ name }) {
  const notice = findMedicine(name)?.notice;
  return notice ? <Notice tone="warning" message={notice} /> : null;
}
