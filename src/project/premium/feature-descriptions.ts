import type { LucideIcon } from 'lucide-react-native';
import FileText from 'lucide-react-native/icons/file-text';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Ruler from 'lucide-react-native/icons/ruler';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

import { FREE_PROJECT_LIMIT, type GatedFeature } from './gates';

type FeatureDescription = {
  icon: LucideIcon;
  name: string;
  benefit: string;
  /** The Paywall's headline when this feature opened it. */
  headline: string;
  unlockLabel: string;
};

export const FEATURE_DESCRIPTIONS: Record<GatedFeature, FeatureDescription> = {
  issue_detail: {
    icon: ShieldCheck,
    name: 'Check details and fixes',
    benefit: 'Each weak point explained, with a fix',
    headline: 'Know exactly what to fix',
    unlockLabel: 'Unlock details and fixes',
  },
  cut_list: {
    icon: Ruler,
    name: 'Cut list',
    benefit: 'Every cut laid out, board by board',
    headline: 'Get more from every board',
    unlockLabel: 'Unlock the cut list',
  },
  pdf_export: {
    icon: FileText,
    name: 'PDF plans',
    benefit: 'Print, or send to a client or crew',
    headline: 'Take your plans to the site',
    unlockLabel: 'Unlock PDF plans',
  },
  extra_project: {
    icon: LayoutGrid,
    name: 'Unlimited decks',
    benefit: `Keep every design, not just ${FREE_PROJECT_LIMIT}`,
    headline: 'Make room for every deck',
    unlockLabel: 'Unlock unlimited decks',
  },
};
