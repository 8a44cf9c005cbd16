import { createOrganisationItem } from './helpItem';

/**
 * @typedef {object} SupportRegion
 * @property {string} code An ISO 3166 region code, or the UN M49 code of the world.
 * @property {string} name
 * @property {import('./helpItem').HelpItem[]} specialists Continence organisations.
 * @property {import('./helpItem').HelpItem[]} guides General health services and their leaflets.
 * @property {{ title: string, phoneNumber: string }} [helpline]
 */

/** @type {SupportRegion[]} */
export const SUPPORT_REGIONS = [
  {
    code: 'GB',
    name: 'United Kingdom',
    specialists: [
      createOrganisationItem(
        'eric',
        'ERIC',
        'Bowel and bladder charity for children and teenagers',
        'https://eric.org.uk/childrens-bladders/bedwetting/',
      ),
      createOrganisationItem(
        'bbuk',
        'Bladder & Bowel UK',
        'Advice and a helpline for all ages',
        'https://www.bbuk.org.uk/',
      ),
      createOrganisationItem(
        'bladder-bowel-community',
        'Bladder & Bowel Community',
        'A bedwetting guide for adults',
        'https://www.bladderandbowel.org/bladder/bladder-conditions-and-symptoms/nocturnal-enuresis/',
      ),
    ],
    guides: [
      createOrganisationItem(
        'nhs',
        'NHS',
        'For children: self-care and when to see a GP',
        'https://www.nhs.uk/symptoms/bedwetting/',
      ),
      createOrganisationItem(
        'medicines-for-children',
        'Medicines for Children',
        'Leaflets for parents and carers',
        'https://www.medicinesforchildren.org.uk/',
      ),
      createOrganisationItem(
        'nice',
        'NICE',
        'Guideline CG111, for parents and carers',
        'https://www.nice.org.uk/guidance/cg111',
      ),
    ],
  },
  {
    code: 'IE',
    name: 'Ireland',
    specialists: [],
    guides: [
      createOrganisationItem(
        'hse',
        'HSE',
        'The national health service, for all ages',
        'https://www2.hse.ie/',
      ),
    ],
  },
  {
    code: 'US',
    name: 'United States',
    specialists: [
      createOrganisationItem(
        'nafc',
        'National Association for Continence',
        'For adults and carers',
        'https://www.nafc.org/',
      ),
    ],
    guides: [
      createOrganisationItem(
        'healthy-children',
        'HealthyChildren.org',
        'For children, from the American Academy of Pediatrics',
        'https://www.healthychildren.org/English/ages-stages/toddler/toilet-training/Pages/Bedwetting.aspx',
      ),
      createOrganisationItem(
        'niddk',
        'NIDDK',
        'Government health information for children',
        'https://www.niddk.nih.gov/health-information/urologic-diseases/bladder-control-problems-bedwetting-children',
      ),
    ],
  },
  {
    code: 'CA',
    name: 'Canada',
    specialists: [],
    guides: [
      createOrganisationItem(
        'caring-for-kids',
        'Caring for Kids',
        'For children and teenagers, from the Canadian Paediatric Society',
        'https://caringforkids.cps.ca/',
      ),
    ],
  },
  {
    code: 'AU',
    name: 'Australia',
    specialists: [
      createOrganisationItem(
        'continence-australia',
        'Continence Health Australia',
        'For all ages',
        'https://www.continence.org.au/',
      ),
    ],
    helpline: {
      title: 'Call the Continence Health Australia helpline',
      phoneNumber: '1800 33 00 66',
    },
    guides: [
      createOrganisationItem(
        'rch',
        'The Royal Children’s Hospital Melbourne',
        'A fact sheet for children',
        'https://www.rch.org.au/kidsinfo/fact_sheets/Bedwetting/',
      ),
      createOrganisationItem(
        'healthdirect',
        'Healthdirect',
        'For older children',
        'https://www.healthdirect.gov.au/bedwetting-in-older-children',
      ),
    ],
  },
  {
    code: 'NZ',
    name: 'New Zealand',
    specialists: [
      createOrganisationItem(
        'continence-nz',
        'Continence NZ',
        'For all ages',
        'https://www.continence.org.nz/',
      ),
    ],
    helpline: { title: 'Call the Continence NZ helpline', phoneNumber: '0800 650 659' },
    guides: [
      createOrganisationItem(
        'kidshealth',
        'KidsHealth',
        'For children',
        'https://kidshealth.org.nz/bedwetting',
      ),
    ],
  },
  {
    code: '001',
    name: 'International',
    specialists: [
      createOrganisationItem(
        'iccs',
        'International Children’s Continence Society',
        'For doctors and nurses',
        'https://i-c-c-s.org/',
      ),
    ],
    guides: [],
  },
];
