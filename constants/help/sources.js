/** @type {{ title: string, caption: string, url: string }[]} */
export const LINKED_SOURCES = [
  {
    title: 'NICE',
    caption: 'Guideline CG111 and its information for the public',
    url: 'https://www.nice.org.uk/guidance/cg111',
  },
  {
    title: 'International Children’s Continence Society',
    caption: 'Management update by Nevéus and others, 2020',
    url: 'https://www.jpurol.com/article/S1477-5131(20)30001-2/fulltext',
  },
  {
    title: 'North Tees and Hartlepool NHS',
    caption: 'Leaflet on bedwetting alarms',
    url: 'https://www.nth.nhs.uk/resources/enuresis-alarm/',
  },
  {
    title: 'Patient.info',
    caption: 'Desmopressin for bedwetting',
    url: 'https://patient.info/health/desmopressin-for-bedwetting',
  },
  {
    title: 'Canadian Paediatric Society',
    caption: 'Position statement, 2023',
    url: 'https://www.cps.ca/en/documents/position/evaluation-and-management-of-enuresis-in-the-general-paediatric-setting',
  },
  {
    title: 'KidsHealth New Zealand',
    caption: 'Bedwetting in children',
    url: 'https://kidshealth.org.nz/bedwetting',
  },
  {
    title: 'Bladder & Bowel Community',
    caption: 'Bedwetting in adults',
    url: 'https://www.bladderandbowel.org/bladder/bladder-conditions-and-symptoms/nocturnal-enuresis/',
  },
  {
    title: 'Continence NZ',
    caption: 'Information on bedwetting',
    url: 'https://www.continence.org.nz/',
  },
];

export const UNLINKED_SOURCES = [
  { title: 'US Food and Drug Administration', caption: 'Alert on desmopressin, 2007' },
  { title: 'National Dental Centre Singapore', caption: 'Leaflet on desmopressin' },
  { title: 'Forsythe and Redmond', caption: 'A study of 1,129 children, 1974' },
  { title: 'Bladder & Bowel UK', caption: 'An article in its “Talk about” magazine' },
  { title: 'Independent Nurse', caption: 'An article on supporting children who wet the bed' },
  {
    title: 'Other reading',
    caption:
      'Hospital referral guidelines, doctors’ reference notes, fact sheets, textbooks, and articles by clinics and retailers',
  },
];
