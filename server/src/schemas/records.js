import {
  allowNull,
  booleanField,
  clockTimeField,
  dateField,
  defineEnum,
  defineInteger,
  defineObject,
  defineText,
  getReference,
  timestampField,
  uuidField,
} from './fields.js';

const medicationNameField = defineText(1, 60);
const doseTextField = defineText(0, 40);

function defineRecord($id, type, fields) {
  return defineObject($id, {
    type: defineEnum(type),
    id: uuidField,
    updatedAt: timestampField,
    deleted: booleanField,
    ...fields,
  });
}

export const profileSchema = defineRecord('Profile', 'profile', {
  nickname: { ...defineText(1, 200), 'x-maxGraphemes': 20 },
  birthYear: allowNull(defineInteger(1900, 2100)),
  treatmentStart: dateField,
  usesAlarm: booleanField,
  completedBy: defineEnum('self', 'carer'),
  reminderTime: allowNull(clockTimeField),
  baselineWetNightsPerWeek: allowNull(defineInteger(0, 7)),
  createdAt: timestampField,
});

const nightRecordSchema = {
  ...defineRecord('NightRecord', 'nightRecord', {
    profileId: uuidField,
    nightDate: dateField,
    outcome: defineEnum('dry', 'wet'),
    wetEpisodes: defineInteger(0, 5),
    wetPatchSize: allowNull(defineEnum('small', 'medium', 'large')),
    wokeToToilet: booleanField,
    alarmTriggered: allowNull(booleanField),
    wokeToAlarm: allowNull(booleanField),
    fluidsMl: allowNull(defineInteger(0, 3000)),
    lastDrinkTime: allowNull(clockTimeField),
    mood: allowNull(defineInteger(1, 5)),
    note: defineText(0, 500),
    createdAt: timestampField,
  }),
  if: { properties: { outcome: defineEnum('wet') } },
  then: { properties: { wetEpisodes: { type: 'integer', minimum: 1 } } },
  else: { properties: { wetEpisodes: { type: 'integer', maximum: 0 } } },
};

const medicationSchema = defineRecord('Medication', 'medication', {
  profileId: uuidField,
  name: medicationNameField,
  doseText: doseTextField,
  timeOfDay: defineEnum('morning', 'evening', 'bedtime'),
  startDate: dateField,
  endDate: allowNull(dateField),
  externalRef: allowNull(defineText(0, 100)),
});

const medicationDoseSchema = defineRecord('MedicationDose', 'medicationDose', {
  nightRecordId: uuidField,
  medicationId: uuidField,
  medicationNameSnapshot: medicationNameField,
  doseTextSnapshot: doseTextField,
  taken: booleanField,
});

const achievementSchema = defineRecord('Achievement', 'achievement', {
  profileId: uuidField,
  code: defineText(1, 40),
  unlockedAt: timestampField,
});

export const recordSchemas = [
  profileSchema,
  nightRecordSchema,
  medicationSchema,
  medicationDoseSchema,
  achievementSchema,
];

export const changeSchema = {
  $id: 'Change',
  type: 'object',
  required: ['type'],
  discriminator: { propertyName: 'type' },
  oneOf: recordSchemas.map(getReference),
};
