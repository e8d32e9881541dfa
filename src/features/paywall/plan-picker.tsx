import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatMonthlyEquivalent, getYearlySavingPercent } from './pricing';
import { PLAN_LABELS } from '../../project/premium/describe-entitlement';
import {
  PRODUCT_IDS,
  YEARLY_PRODUCT_ID,
  type Prices,
  type ProductId,
} from '../../services/billing-service';
import { Badge } from '../../ui/badge';
import { Icon } from '../../ui/icon';
import { useHasLargeText } from '../../ui/layout';
import { Text } from '../../ui/text';
import { createThemedStyles, RADII, SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

type PlanOptionProps = {
  productId: ProductId;
  prices: Prices;
  isSelected: boolean;
  isDisabled: boolean;
  onPress: () => void;
};

function PlanOption({
  productId,
  prices,
  isSelected,
  isDisabled,
  onPress,
}: PlanOptionProps): ReactElement {
  const styles = useStyles();
  const { name, period } = PLAN_LABELS[productId];
  const price = prices[productId];
  const isYearly = productId === YEARLY_PRODUCT_ID;
  const savingPercent = isYearly ? getYearlySavingPercent(prices) : null;
  const savingLabel = savingPercent === null ? null : `Save ${savingPercent}%`;

  return (
    <Touchable
      role="radio"
      label={[name, `${price.displayText} per ${period}`, savingLabel].filter(Boolean).join(', ')}
      aria-checked={isSelected}
      isDisabled={isDisabled}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selectedOption]}
    >
      <View style={styles.nameRow}>
        <Text variant="label">{name}</Text>
        <View style={[styles.radio, isSelected && styles.selectedRadio]}>
          {isSelected && <Icon icon={Check} color="onAccent" size={14} />}
        </View>
      </View>
      <View style={styles.priceRow}>
        <Text variant="heading" weight="bold">
          {price.displayText}
        </Text>
        <Text variant="caption" color="textMuted">
          / {period}
        </Text>
      </View>
      <Text variant="caption" color="textMuted">
        {isYearly ? `${formatMonthlyEquivalent(price)} a month` : 'Cancel anytime'}
      </Text>
      {savingLabel !== null && (
        <View style={styles.saving}>
          <Badge tone="pass" label={savingLabel} />
        </View>
      )}
    </Touchable>
  );
}

function PlanPlaceholder(): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.option, styles.placeholder]}>
      <View style={[styles.placeholderLine, { width: '45%' }]} />
      <View style={[styles.placeholderLine, { width: '80%', height: SPACING.xl }]} />
      <View style={[styles.placeholderLine, { width: '65%' }]} />
    </View>
  );
}

type PlanPickerProps = {
  /** Null shows placeholders. */
  prices: Prices | null;
  value: ProductId;
  isDisabled: boolean;
  onChange: (productId: ProductId) => void;
};

export function PlanPicker({ prices, value, isDisabled, onChange }: PlanPickerProps): ReactElement {
  const styles = useStyles();
  const isSideBySide = !useHasLargeText();
  return (
    <View
      role="radiogroup"
      aria-label="Plan"
      aria-busy={prices === null}
      style={[styles.options, isSideBySide && styles.row]}
    >
      {PRODUCT_IDS.map((productId) => (
        <View key={productId} style={isSideBySide && styles.column}>
          {prices === null ? (
            <PlanPlaceholder />
          ) : (
            <PlanOption
              productId={productId}
              prices={prices}
              isSelected={productId === value}
              isDisabled={isDisabled && productId !== value}
              onPress={() => onChange(productId)}
            />
          )}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  options: { gap: SPACING.md, paddingTop: SPACING.md },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
  option: {
    flexGrow: 1,
    minHeight: 100,
    padding: SPACING.md,
    paddingTop: SPACING.lg,
    borderWidth: 2,
    borderColor: colors.border,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
  selectedOption: { borderColor: colors.accent, backgroundColor: colors.accentFill },
  nameRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  priceRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.xs,
  },
  radio: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 22,
    height: 22,
    borderWidth: 1.5,
    borderColor: colors.textMuted,
    borderRadius: RADII.pill,
  },
  selectedRadio: { borderColor: colors.accent, backgroundColor: colors.accent },
  saving: { position: 'absolute', top: 0, left: SPACING.sm, transform: [{ translateY: '-55%' }] },
  placeholder: { justifyContent: 'space-between', paddingBottom: SPACING.lg },
  placeholderLine: { height: SPACING.md, borderRadius: RADII.pill, backgroundColor: colors.fill },
}));
