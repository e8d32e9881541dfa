import { memo, type ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { IllustrationView } from './illustration-view';
import { createThumbnailIllustration } from '../../drawing/illustration/thumbnail-illustration';
import type { DeckDesign } from '../../engine/design/deck-design';

type DeckThumbnailProps = { design: DeckDesign; style?: StyleProp<ViewStyle> };

export const DeckThumbnail = memo(function DeckThumbnail({
  design,
  style,
}: DeckThumbnailProps): ReactElement {
  return <IllustrationView illustration={createThumbnailIllustration(design)} style={style} />;
});
