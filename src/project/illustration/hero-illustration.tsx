import { memo, type ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { IllustrationView } from './illustration-view';
import { createHeroIllustration } from '../../drawing/illustration/hero-illustration';
import { useColors } from '../../ui/theme';

/** The illustration of the Sign-in, empty and Paywall screens. Its aspect ratio is about 1.8. */
export const HeroIllustration = memo(function HeroIllustration({
  style,
}: {
  style: StyleProp<ViewStyle>;
}): ReactElement {
  return <IllustrationView illustration={createHeroIllustration(useColors())} style={style} />;
});
