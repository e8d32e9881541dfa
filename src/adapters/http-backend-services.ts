import { z } from 'zod';

import { sendRequest, type HttpRequest } from './http-client';
import { AUTH_PATHS, sessionSchema, userSchema } from '../protocol/auth-schema';
import {
  pullResponseSchema,
  pushResponseSchema,
  SYNC_PATHS,
  type SyncDocument,
} from '../protocol/sync-schema';
import type { BackendServices } from '../services/account-services';

const emptySchema = z.void();

const documentKeysSchema = z.object({ id: z.string(), revisionId: z.string() });

/** The repository validates each project when it reads it, so an invalid one blocks no pull. */
const pullEnvelopeSchema = pullResponseSchema.extend({
  documents: z.array(
    z.custom<SyncDocument>((value) => documentKeysSchema.safeParse(value).success),
  ),
});

export function createHttpBackendServices(serverUrl: string): BackendServices {
  function callServer<Result>(schema: z.ZodType<Result>, request: HttpRequest): Promise<Result> {
    return sendRequest(serverUrl, request, schema);
  }

  return {
    auth: {
      requestCode: (email) =>
        callServer(emptySchema, { method: 'POST', path: AUTH_PATHS.requestCode, body: { email } }),
      verifyCode: (body) =>
        callServer(sessionSchema, { method: 'POST', path: AUTH_PATHS.verifyCode, body }),
      signInWithApple: (body) =>
        callServer(sessionSchema, { method: 'POST', path: AUTH_PATHS.apple, body }),
      signOut: (token) =>
        callServer(emptySchema, { method: 'POST', path: AUTH_PATHS.signOut, token }),
      getUser: (token) => callServer(userSchema, { method: 'GET', path: AUTH_PATHS.me, token }),
      updateUser: (token, body) =>
        callServer(userSchema, { method: 'PATCH', path: AUTH_PATHS.me, token, body }),
      deleteUser: (token) =>
        callServer(emptySchema, { method: 'DELETE', path: AUTH_PATHS.me, token }),
    },
    sync: {
      pullProjects: (token, body) =>
        callServer(pullEnvelopeSchema, { method: 'POST', path: SYNC_PATHS.pull, token, body }),
      pushProjects: (token, rows) =>
        callServer(pushResponseSchema, {
          method: 'POST',
          path: SYNC_PATHS.push,
          token,
          body: { rows },
        }),
    },
  };
}
