import { type CoreServices, createCoreServices } from './createCoreServices';
import {
  createExternalControlServices,
  type ExternalControlServices,
} from './createExternalControlServices';
import { createFaxServices, type FaxServices } from './modes/fax/createFaxServices';
import type { Platform } from './platform/Platform';
import { createSpotServices, type SpotServices } from './spots/createSpotServices';

export interface Services
  extends CoreServices, SpotServices, FaxServices, ExternalControlServices {}

/** Builds and connects every service. */
export function createServices(platform: Platform): Services {
  const core = createCoreServices(platform);
  const spots = createSpotServices(core);
  return { ...core, ...spots, ...createFaxServices(core), ...createExternalControlServices(core) };
}
