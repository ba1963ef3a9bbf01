import { z } from 'zod';
import { type Band, findBand, getVoiceSideband } from '../bandPlan/bands';
import type { Region } from '../bandPlan/region';
import { findSegment } from '../bandPlan/segments';
import type { PreferenceStore, Storage } from '../storage/Storage';
import { isInCoverage, type RadioModel } from './models';
import { RADIO_MODES } from './radioModes';
import type { RadioParameters } from './RadioParameters';

const entrySchema = z.object({
  frequencyHz: z.int().positive(),
  mode: z.object({
    name: z.enum(RADIO_MODES),
    isData: z.boolean(),
    filterNumber: z.int().min(1).max(3).optional(),
  }),
});
const bandStackSchema = z.object({ entriesByBand: z.record(z.string(), entrySchema.optional()) });

type BandStackEntry = z.infer<typeof entrySchema>;

/** Remembers the frequency and mode on which VFO A left each band. */
export class BandStack {
  private readonly store: PreferenceStore<z.infer<typeof bandStackSchema>>;

  constructor(
    storage: Storage,
    private readonly parameters: RadioParameters,
  ) {
    this.store = storage.openPreferences({
      key: 'bandStack',
      schema: bandStackSchema,
      defaults: { entriesByBand: {} },
    });
    parameters.store.subscribe((state, { frequencyHz, mode }) => {
      if (state.frequencyHz === frequencyHz) return;
      const band = findBand(frequencyHz);
      if (!band || band === findBand(state.frequencyHz)) return;
      const { entriesByBand } = this.store.getState();
      this.store.update({
        entriesByBand: { ...entriesByBand, [band.name]: { frequencyHz, mode } },
      });
    });
  }

  /** Returns the last use of band, or its default when there is none that model can tune to. */
  getEntry(band: Band, model: RadioModel, region: Region): BandStackEntry {
    const state = this.parameters.store.getState();
    if (findBand(state.frequencyHz) === band) return state;
    const entry = this.store.getState().entriesByBand[band.name];
    if (entry && isInCoverage(model, entry.frequencyHz) && model.modes.includes(entry.mode.name)) {
      return entry;
    }
    const frequencyHz = band.defaultHz ?? band.lowerHz;
    const isCwSegment = findSegment(region, frequencyHz)?.type === 'CW';
    const name = isCwSegment ? 'CW' : getVoiceSideband(frequencyHz);
    return { frequencyHz, mode: { name, isData: false } };
  }
}
