/** Fails the EAS build of a release that would throw at launch. */
import { readBuildSettings } from '../src/adapters/build-settings';

if (process.env.EAS_BUILD_PROFILE !== 'development') readBuildSettings();
