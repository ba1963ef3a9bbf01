import { type ControlServices, createControlServices } from './controls/createControlServices';
import { type CoreServices, createCoreServices } from './createCoreServices';
import {
  createExternalControlServices,
  type ExternalControlServices,
} from './createExternalControlServices';
import { createLogbookServices, type LogbookServices } from './logbook/createLogbookServices';
import { createFaxServices, type FaxServices } from './modes/fax/createFaxServices';
import type { Platform } from './platform/Platform';
import { createSpotServices, type SpotServices } from './spots/createSpotServices';

export type Services = CoreServices &
  LogbookServices &
  ControlServices &
  SpotServices &
  FaxServices &
  ExternalControlServices;

/** Builds and connects every service. */
export function createServices(platform: Platform): Services {
  const core = createCoreServices(platform);
  const logbook = createLogbookServices(core);
  const controls = createControlServices(core);
  const spots = createSpotServices(core);
  const fax = createFaxServices(core);
  const externalControl = createExternalControlServices(core);
  return {
    ...core,
    ...logbook,
    ...controls,
    ...spots,
    ...fax,
    ...externalControl,
  };
}
