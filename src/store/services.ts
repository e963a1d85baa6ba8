import type { Connection } from '../db/connection';
import type { Billing } from '../services/billing';
import type { FileService } from '../services/files';
import type { PhotoService } from '../services/photos';
import type { SystemService } from '../services/system';

/** Everything outside the app. An entry point creates these and passes them to `App`. */
export interface Services {
  readonly openConnection: () => Promise<Connection>;
  readonly billing: Billing;
  readonly files: FileService;
  readonly photos: PhotoService;
  readonly system: SystemService;
}
