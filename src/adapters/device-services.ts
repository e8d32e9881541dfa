import { createDeviceAccountServices } from './device-account-services';
import { deviceMailService } from './device-mail-service';
import { devicePhotoLibraryService } from './device-photo-library-service';
import { devicePrintService } from './device-print-service';
import { deviceShareService } from './device-share-service';
import { createStoreBillingService } from './store-billing-service';
import type { LegalLinks, Services } from '../services/services';

export function createDeviceServices(serverUrl: string, legalLinks: LegalLinks): Services {
  return {
    ...createDeviceAccountServices(serverUrl),
    billing: createStoreBillingService(),
    legalLinks,
    mail: deviceMailService,
    photoLibrary: devicePhotoLibraryService,
    print: devicePrintService,
    share: deviceShareService,
  };
}
