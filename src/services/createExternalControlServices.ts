import { type CatDependencies, CatServer } from './cat/CatServer';
import type { MidiTargets } from './midi/midiActions';
import { MidiMapping } from './midi/MidiMapping';
import type { Platform } from './platform/Platform';

export interface ExternalControlServices {
  cat: CatServer;
  midi: MidiMapping;
}

type Dependencies = CatDependencies & MidiTargets & { platform: Pick<Platform, 'midi'> };

/** Builds the services through which programs and controllers operate the radio. */
export function createExternalControlServices(dependencies: Dependencies): ExternalControlServices {
  const { platform, storage } = dependencies;
  return {
    cat: new CatServer(dependencies),
    midi: new MidiMapping(platform.midi, storage, dependencies),
  };
}
