import { FaxGallery } from './FaxGallery';
import { type FaxDependencies, FaxReceiver } from './FaxReceiver';

export interface FaxServices {
  faxGallery: FaxGallery;
  faxReceiver: FaxReceiver;
}

export function createFaxServices(dependencies: FaxDependencies): FaxServices {
  const faxGallery = new FaxGallery(dependencies.platform.files, dependencies.storage);
  return { faxGallery, faxReceiver: new FaxReceiver(dependencies, faxGallery) };
}
