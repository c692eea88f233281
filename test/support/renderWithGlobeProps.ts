import { ListGlobeView } from '../../dev/fakes/ListGlobeView';
import { createTestServices, type TestServicesOptions } from './createTestServices';
import { launchApp } from './renderApp';

/** A fresh install, with a getter for the props that the globe last received. */
export async function renderWithGlobeProps(options?: TestServicesOptions) {
  const GlobeView = jest.fn(ListGlobeView);
  const app = await launchApp(createTestServices(options), { GlobeView });
  return { ...app, getGlobeProps: () => GlobeView.mock.lastCall![0] };
}
