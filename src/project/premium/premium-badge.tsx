import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';

import { Badge } from '../../ui/badge';

export function PremiumBadge(): ReactElement {
  return <Badge tone="accent" icon={Sparkles} label="Premium" />;
}
