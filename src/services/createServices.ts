import { type CoreServices, createCoreServices } from './createCoreServices';
import type { Platform } from './platform/Platform';

export interface Services extends CoreServices {}

/** Builds and connects every service. */
export function createServices(platform: Platform): Services {
  const core = createCoreServices(platform);
  return { ...core };
}
