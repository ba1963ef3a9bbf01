import { type ControlServices, createControlServices } from './controls/createControlServices';
import { type CoreServices, createCoreServices } from './createCoreServices';
import {
  createExternalControlServices,
  type ExternalControlServices,
} from './createExternalControlServices';
import { createFaxServices, type FaxServices } from './modes/fax/createFaxServices';
import type { Platform } from './platform/Platform';
import { createSpotServices, type SpotServices } from './spots/createSpotServices';

export type Services = CoreServices &
  ControlServices &
  SpotServices &
  FaxServices &
  ExternalControlServices;

/** Builds and connects every service. */
export function createServices(platform: Platform): Services {
  const core = createCoreServices(platform);
  const controls = createControlServices(core);
  const spots = createSpotServices(core);
  const fax = createFaxServices(core);
  const externalControl = createExternalControlServices(core);
  return {
    ...core,
    ...controls,
    ...spots,
    ...fax,
    ...externalControl,
  };
}
