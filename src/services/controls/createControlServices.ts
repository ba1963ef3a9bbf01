import { z } from 'zod';
import type { CoreServices } from '../createCoreServices';
import { Memories } from '../memories/Memories';
import { MemoryRecall } from '../memories/MemoryRecall';
import { MemoryTransfer } from '../memories/MemoryTransfer';
import type { PreferenceStore } from '../storage/Storage';
import { enableStreamSquelchOnUse } from './enableStreamSquelchOnUse';
import { Repeater } from './Repeater';
import { SecondaryVfos } from './SecondaryVfos';
import { Tuner } from './Tuner';

const scopePreferencesSchema = z.object({ contrastPercent: z.number().min(0).max(100) });

export interface ControlServices {
  memories: Memories;
  memoryRecall: MemoryRecall;
  memoryTransfer: MemoryTransfer;
  repeater: Repeater;
  scopePreferences: PreferenceStore<z.infer<typeof scopePreferencesSchema>>;
  secondaryVfos: SecondaryVfos;
  tuner: Tuner;
}

/** Builds the controls that take more than one parameter, and the memories. */
export function createControlServices(core: CoreServices): ControlServices {
  const secondaryVfos = new SecondaryVfos(core);
  const repeater = new Repeater({ ...core, secondaryVfos });
  const memories = new Memories(core);
  enableStreamSquelchOnUse(core);
  return {
    memories,
    memoryRecall: new MemoryRecall({ ...core, repeater }),
    memoryTransfer: new MemoryTransfer({ ...core, memories }),
    repeater,
    scopePreferences: core.storage.openPreferences({
      key: 'scope',
      schema: scopePreferencesSchema,
      defaults: { contrastPercent: 50 },
    }),
    secondaryVfos,
    tuner: new Tuner(core),
  };
}
