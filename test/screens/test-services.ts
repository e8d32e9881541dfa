import { createTestAccountServices } from './test-account-services';
import { EXAMPLE_LEGAL_LINKS } from '../../dev/example-legal-links';
import type { Services } from '../../src/services/services';
import { FakeBillingService } from '../fake-billing-service';

export function createTestServices(overrides: Partial<Services> = {}): Services {
  return {
    ...createTestAccountServices(),
    billing: new FakeBillingService(),
    legalLinks: EXAMPLE_LEGAL_LINKS,
    mail: { canSendMail: jest.fn(async () => true), composeMail: jest.fn(async () => {}) },
    photoLibrary: { savePng: jest.fn(async () => 'saved'), openSettings: jest.fn(async () => {}) },
    print: {
      createPdf: jest.fn(async ({ fileName }) => ({ uri: 'file:///cache/plans.pdf', fileName })),
      printPdf: jest.fn(async () => {}),
    },
    share: { shareText: jest.fn(async () => {}), sharePdf: jest.fn(async () => {}) },
    ...overrides,
  };
}
