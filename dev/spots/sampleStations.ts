/** An invented station, as the fake callbooks list it and the fake node spots it. */
export interface SampleStation {
  call: string;
  name: string;
  country: string;
  state?: string;
  grid: string;
  /** A voice station's frequency is that of a signal in the fake radios' busy band. */
  kilohertz: number;
  spotter: string;
  comment: string;
}

// prettier-ignore
export const SAMPLE_STATIONS: readonly SampleStation[] = [
  { call: 'K1ABC', name: 'Alex', country: 'United States', state: 'MA', grid: 'FN42', kilohertz: 14238, spotter: 'G4XCC', comment: 'loud into EU' },
  { call: '5H3XJJ', name: 'Juma', country: 'Tanzania', grid: 'KI93', kilohertz: 21023, spotter: 'OH2XDD', comment: 'up 1' },
  { call: 'VK6XLC', name: 'Lachlan', country: 'Australia', grid: 'OF78', kilohertz: 14216, spotter: 'EA3XBB', comment: 'long path' },
  { call: 'PY2XGG', name: 'João', country: 'Brazil', grid: 'GG66', kilohertz: 14075.2, spotter: 'SP9XFF', comment: 'FT8 -12 dB' },
  { call: 'EA8XRM', name: 'Rosa', country: 'Canary Islands', grid: 'IL18', kilohertz: 14207, spotter: 'SM5XHH', comment: '' },
  { call: 'JA1XEE', name: 'Emi', country: 'Japan', grid: 'PM95', kilohertz: 14083, spotter: 'I2XKK', comment: 'RTTY' },
  { call: 'ZS6XAA', name: 'Thabo', country: 'South Africa', grid: 'KG44', kilohertz: 21291, spotter: 'F5XMM', comment: '5 up' },
  { call: 'TF3XNN', name: 'Njáll', country: 'Iceland', grid: 'HP94', kilohertz: 14012, spotter: 'ON4XPP-#', comment: 'CW 21 dB 24 WPM CQ' },
  { call: '9Y4XTT', name: 'Terrence', country: 'Trinidad & Tobago', grid: 'FK90', kilohertz: 28508, spotter: 'PA3XQQ', comment: 'tnx for the new one' },
  { call: 'VE3XWW', name: 'Wendy', country: 'Canada', grid: 'FN03', kilohertz: 14246, spotter: 'EI5XRR', comment: 'POTA' },
  { call: 'VU2XSS', name: 'Sanjay', country: 'India', grid: 'MK82', kilohertz: 18141, spotter: 'HB9XUU', comment: '' },
  { call: 'OY1XVV', name: 'Vagnur', country: 'Faroe Islands', grid: 'IP62', kilohertz: 7158, spotter: 'GM4XYY', comment: 'EU-018' },
  { call: 'ZL2XZZ', name: 'Zoe', country: 'New Zealand', grid: 'RE78', kilohertz: 14192, spotter: 'CT1XAB', comment: 'grey line' },
  { call: 'LU4XCD', name: 'Carlos', country: 'Argentina', grid: 'GF05', kilohertz: 24961, spotter: 'OK1XEF', comment: '' },
  { call: 'A61XGH', name: 'Ghaith', country: 'United Arab Emirates', grid: 'LL75', kilohertz: 21313, spotter: 'YO3XIJ', comment: '59 in Bucharest' },
  { call: 'SV9XKL', name: 'Katerina', country: 'Crete', grid: 'KM25', kilohertz: 50158, spotter: 'DL7XMN', comment: 'JO62<ES>KM25' },
];
