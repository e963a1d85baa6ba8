import { openConnection } from '../db/openConnection';
import type { Billing } from '../services/billing';
import { createDeviceFiles } from '../services/deviceFiles';
import { createDevicePhotos } from '../services/devicePhotos';
import { createDeviceSystem } from '../services/system';
import type { Services } from './services';

export function createDeviceServices(billing: Billing): Services {
  return {
    openConnection,
    billing,
    files: createDeviceFiles(),
    photos: createDevicePhotos(),
    system: createDeviceSystem(),
  };
}
