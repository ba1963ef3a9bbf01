import { type CatDependencies, CatServer } from './cat/CatServer';

export interface ExternalControlServices {
  cat: CatServer;
}

/** Builds the services through which programs and controllers operate the radio. */
export function createExternalControlServices(
  dependencies: CatDependencies,
): ExternalControlServices {
  return { cat: new CatServer(dependencies) };
}
