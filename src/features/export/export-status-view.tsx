import CircleX from 'lucide-react-native/icons/circle-x';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { PdfDestination, PdfExport } from './use-pdf-export';
import { Banner } from '../../ui/banner';
import { Text } from '../../ui/text';
import { createThemedStyles, RADII, SPACING } from '../../ui/theme';

const PROGRESS_STEPS = {
  drawing: { label: 'Drawing the sheets…', percent: 35 },
  converting: { label: 'Creating the PDF…', percent: 75 },
};

const DELIVERY_FAILURE_TITLES: Record<PdfDestination, string> = {
  share: 'Couldn’t share the PDF',
  print: 'Couldn’t print the PDF',
  mail: 'Couldn’t e-mail the PDF',
};

/** Shows the progress or the failure of an export. */
export function ExportStatusView({
  pdfExport: { status, exportPdf },
}: {
  pdfExport: PdfExport;
}): ReactElement | null {
  const styles = useStyles();
  if (!status) return null;
  const { destination, stage, hasFailed } = status;
  if (hasFailed) {
    const isDelivery = stage === 'delivering';
    return (
      <Banner
        tone="fail"
        icon={CircleX}
        title={isDelivery ? DELIVERY_FAILURE_TITLES[destination] : 'Couldn’t create the PDF'}
        message={
          isDelivery
            ? 'Try again, or send it another way.'
            : 'Check that your device has free space.'
        }
        action={{ label: 'Try again', onPress: () => exportPdf(destination) }}
      />
    );
  }
  if (stage === 'delivering') return null;
  const { label, percent } = PROGRESS_STEPS[stage];
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-live="polite"
      style={styles.progress}
    >
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
      <View style={styles.track}>
        <View style={[styles.bar, { width: `${percent}%` }]} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  progress: { gap: SPACING.xs, paddingBottom: SPACING.xs },
  track: { borderRadius: RADII.pill, backgroundColor: colors.fill },
  bar: { height: SPACING.xs, borderRadius: RADII.pill, backgroundColor: colors.accent },
}));
