import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { ATTACHMENTS, type Attachment, type Shape } from '../engine/design/deck-design';
import { ATTACHMENT_LABELS } from '../engine/design/labels';
import { SegmentedField } from '../ui/field';

const OPTIONS = ATTACHMENTS.map((value) => ({ value, label: ATTACHMENT_LABELS[value] }));

type AttachmentFieldProps = {
  shape: Shape;
  value: Attachment;
  onChange: (attachment: Attachment) => void;
  style?: StyleProp<ViewStyle>;
};

export function AttachmentField({ shape, ...props }: AttachmentFieldProps): ReactElement {
  return (
    <SegmentedField
      label="Attachment"
      options={OPTIONS}
      isDisabled={shape === 'freestanding'}
      {...props}
    />
  );
}
