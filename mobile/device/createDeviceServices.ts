import { getProductionEndpoints } from '@/config/endpoints';
import { createServices, type Services } from '@/services/createServices';

import { createDeviceAdapters } from './createDeviceAdapters';

export function createDeviceServices(): Services {
  return createServices(createDeviceAdapters(getProductionEndpoints()));
}
