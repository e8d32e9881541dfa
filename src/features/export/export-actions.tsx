import type { LucideIcon } from 'lucide-react-native';
import ImageDown from 'lucide-react-native/icons/image-down';
import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';
import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { ExportStatusView } from './export-status-view';
import type { PdfDestination, PdfExport } from './use-pdf-export';
import type { PlanImage } from './use-plan-image';
import { Button } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { SPACING, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

type ActionProps = {
  label: string;
  accessibilityLabel?: string;
  icon: LucideIcon;
  isBusy: boolean;
  isDisabled?: boolean;
  onPress: () => void;
};

type ExportActionsProps = {
  /** 'panel' stacks full buttons; 'bar' fits them in one row. */
  layout: 'panel' | 'bar';
  pdfExport: PdfExport;
  planImage: PlanImage;
};

function BarButton({
  label,
  accessibilityLabel = label,
  icon,
  isBusy,
  isDisabled,
  onPress,
}: ActionProps): ReactElement {
  const colors = useColors();
  return (
    <Touchable
      label={accessibilityLabel}
      aria-busy={isBusy}
      isDisabled={isDisabled}
      onPress={onPress}
      style={styles.barButton}
    >
      {isBusy ? <ActivityIndicator color={colors.accent} /> : <Icon icon={icon} color="accent" />}
      <Text variant="caption" weight="medium" color="accent">
        {label}
      </Text>
    </Touchable>
  );
}

export function ExportActions({ layout, pdfExport, planImage }: ExportActionsProps): ReactElement {
  const { status, isUnlocked, exportPdf } = pdfExport;
  const runningDestination = status && !status.hasFailed ? status.destination : null;

  const createPdfAction = (
    destination: PdfDestination,
    label: string,
    icon: LucideIcon,
  ): ActionProps => ({
    label,
    icon,
    isBusy: runningDestination === destination,
    isDisabled: runningDestination !== null && runningDestination !== destination,
    onPress: () => exportPdf(destination),
  });
  const share = createPdfAction('share', 'Share', isUnlocked ? Share : Lock);
  const print = createPdfAction('print', 'Print', Printer);
  const mail = createPdfAction('mail', 'E-mail', Mail);
  const save = {
    label: 'Save image to Photos',
    icon: ImageDown,
    isBusy: planImage.isSaving,
    onPress: planImage.saveImage,
  };

  return (
    <View style={styles.actions}>
      <ExportStatusView pdfExport={pdfExport} />
      {layout === 'bar' ? (
        <View style={styles.row}>
          <BarButton {...save} label="Save image" accessibilityLabel={save.label} />
          <BarButton {...print} />
          <BarButton {...mail} />
          <Button {...share} style={styles.growing} />
        </View>
      ) : (
        <>
          <Button {...share} />
          <View style={styles.row}>
            <Button {...print} variant="secondary" style={styles.growing} />
            <Button {...mail} variant="secondary" style={styles.growing} />
          </View>
          <Button {...save} variant="secondary" />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: SPACING.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  growing: { flexGrow: 1 },
  barButton: {
    alignItems: 'center',
    justifyContent: 'center',
    flexGrow: 1,
    gap: 2,
  },
});
