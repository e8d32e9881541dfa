import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';

import { formatCount } from '../../engine/units/format';
import { BackendError, getBackendErrorCode } from '../../services/backend-error';
import { Banner } from '../../ui/banner';

const SECONDS_PER_MINUTE = 60;

export function SignInErrorBanner({ error }: { error: unknown }): ReactElement {
  if (error instanceof BackendError && error.code === 'rate_limited') {
    const minuteCount = Math.ceil((error.retryAfterSeconds || 1) / SECONDS_PER_MINUTE);
    const message = `Try again in ${formatCount(minuteCount, 'minute')}.`;
    return <Banner tone="warn" icon={Timer} title="Too many attempts" message={message} />;
  }
  if (getBackendErrorCode(error) === 'unreachable') {
    const message = 'Check your connection and try again.';
    return <Banner tone="warn" icon={CloudOff} title="Can’t reach the server" message={message} />;
  }
  const message = 'Try again in a moment.';
  return <Banner tone="fail" icon={CircleAlert} title="Couldn’t sign you in" message={message} />;
}
