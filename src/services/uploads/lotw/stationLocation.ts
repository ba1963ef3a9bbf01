import { z } from 'zod';
import { optionalLocatorField } from '../../common/formFields';

/** Values by TQSL's field name, such as GRIDSQUARE or US_STATE. */
export type StationLocation = Record<string, string>;

export interface RegionField {
  name: string;
  label: string;
  example: string;
  dxccIds: number[];
  pattern: RegExp;
}

const UNITED_STATES = [291, 6, 110];
const LETTER_CODE = /^[A-Z]{2,3}$/i;

const REGION_FIELDS: RegionField[] = [
  { name: 'US_STATE', label: 'State', example: 'CT', dxccIds: UNITED_STATES, pattern: LETTER_CODE },
  {
    name: 'US_COUNTY',
    label: 'County',
    example: 'Hartford',
    dxccIds: UNITED_STATES,
    pattern: /^[A-Z .'-]+$/i,
  },
  { name: 'CA_PROVINCE', label: 'Province', example: 'ON', dxccIds: [1], pattern: LETTER_CODE },
  {
    name: 'RU_OBLAST',
    label: 'Oblast',
    example: 'MO',
    dxccIds: [15, 54, 61, 126, 151],
    pattern: LETTER_CODE,
  },
  { name: 'AU_STATE', label: 'State', example: 'NSW', dxccIds: [150], pattern: LETTER_CODE },
  { name: 'CN_PROVINCE', label: 'Province', example: 'BJ', dxccIds: [318], pattern: LETTER_CODE },
  { name: 'JA_PREFECTURE', label: 'Prefecture', example: '10', dxccIds: [339], pattern: /^\d\d$/ },
  {
    name: 'JA_CITY_GUN_KU',
    label: 'City, gun or ku',
    example: '100101',
    dxccIds: [339],
    pattern: /^\d{4,6}$/,
  },
  {
    name: 'FI_KUNTA',
    label: 'Kunta',
    example: '109',
    dxccIds: [5, 167, 224],
    pattern: /^\d{1,3}$/,
  },
];

/** LoTW knows these regions by other codes than ADIF. */
const LOTW_CODES: Partial<Record<string, string>> = {
  'CA_PROVINCE QC': 'PQ',
  'CA_PROVINCE NL': 'NF',
  'RU_OBLAST YR': 'JA',
  'RU_OBLAST YN': 'JN',
};

export function getRegionFields(dxccId: number): RegionField[] {
  return REGION_FIELDS.filter(({ dxccIds }) => dxccIds.includes(dxccId));
}

function createZoneField(maxZone: number): z.ZodString {
  return z
    .string()
    .trim()
    .overwrite((text) => text.replace(/^0(?=\d)/, ''))
    .refine(
      (text) => /^([1-9]\d?)?$/.test(text) && Number(text) <= maxZone,
      `Use 1 to ${maxZone}.`,
    );
}

function createRegionField({ name, example, pattern }: RegionField): z.ZodString {
  return z
    .string()
    .trim()
    .refine((text) => text === '' || pattern.test(text), `Write it like ${example}.`)
    .overwrite((text) => (pattern === LETTER_CODE ? text.toUpperCase() : text))
    .overwrite((text) => LOTW_CODES[`${name} ${text}`] ?? text);
}

export function createLocationSchema(dxccId: number): z.ZodObject<Record<string, z.ZodString>> {
  return z.object({
    GRIDSQUARE: optionalLocatorField.min(1, 'Enter your locator.'),
    ITUZ: createZoneField(90),
    CQZ: createZoneField(40),
    IOTA: z
      .string()
      .trim()
      .toUpperCase()
      .regex(/^([A-Z]{2}-\d{3})?$/, 'Write it like EU-005.'),
    ...Object.fromEntries(
      getRegionFields(dxccId).map((field) => [field.name, createRegionField(field)]),
    ),
  });
}
