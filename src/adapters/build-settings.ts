import { z } from 'zod';

function createUrlSchema(variableName: string): z.ZodURL {
  return z.url({ protocol: /^https$/, error: `${variableName} must be an https URL` });
}

const buildSettingsSchema = z.object({
  serverUrl: createUrlSchema('EXPO_PUBLIC_SERVER_URL'),
  termsUrl: createUrlSchema('EXPO_PUBLIC_TERMS_URL'),
  privacyUrl: createUrlSchema('EXPO_PUBLIC_PRIVACY_URL'),
});

/** Returns the settings that the bundler inlines into a release. Throws if one is invalid. */
export function readBuildSettings(): z.infer<typeof buildSettingsSchema> {
  const { data, error } = buildSettingsSchema.safeParse({
    serverUrl: process.env.EXPO_PUBLIC_SERVER_URL,
    termsUrl: process.env.EXPO_PUBLIC_TERMS_URL,
    privacyUrl: process.env.EXPO_PUBLIC_PRIVACY_URL,
  });
  if (error) throw new Error(error.issues.map((issue) => issue.message).join('\n'));
  return data;
}
