import { createContext, use } from 'react';

import type { AccountServices } from './account-services';
import type { BillingService } from './billing-service';
import type { MailService } from './mail-service';
import type { PhotoLibraryService } from './photo-library-service';
import type { PrintService } from './print-service';
import type { ShareService } from './share-service';

export type LegalLinks = { termsUrl: string; privacyUrl: string };

/** Everything that the app needs from its environment. An entry point supplies it. */
export type Services = AccountServices & {
  billing: BillingService;
  legalLinks: LegalLinks;
  mail: MailService;
  photoLibrary: PhotoLibraryService;
  print: PrintService;
  share: ShareService;
};

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider');
  return services;
}
