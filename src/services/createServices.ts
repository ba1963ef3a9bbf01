import { type ControlServices, createControlServices } from './controls/createControlServices';
import { type CoreServices, createCoreServices } from './createCoreServices';
import {
  createExternalControlServices,
  type ExternalControlServices,
} from './createExternalControlServices';
import { createLogbookServices, type LogbookServices } from './logbook/createLogbookServices';
import { createDigitalServices, type DigitalServices } from './modes/digital/createDigitalServices';
import { createFaxServices, type FaxServices } from './modes/fax/createFaxServices';
import { createTextModeServices, type TextModeServices } from './modes/text/createTextModeServices';
import type { Platform } from './platform/Platform';
import { createSpotServices, type SpotServices } from './spots/createSpotServices';

export type Services = CoreServices &
  LogbookServices &
  ControlServices &
  SpotServices &
  DigitalServices &
  TextModeServices &
  FaxServices &
  ExternalControlServices;

/** Builds and connects every service. */
export function createServices(platform: Platform): Services {
  const core = createCoreServices(platform);
  const logbook = createLogbookServices(core);
  const controls = createControlServices(core);
  const spots = createSpotServices({ ...core, ...logbook });
  const digital = createDigitalServices({ ...core, ...logbook, ...spots });
  const textModes = createTextModeServices({ ...core, ...logbook, ...spots });
  const fax = createFaxServices(core);
  const externalControl = createExternalControlServices({ ...core, ...textModes });
  return {
    ...core,
    ...logbook,
    ...controls,
    ...spots,
    ...digital,
    ...textModes,
    ...fax,
    ...externalControl,
  };
}
