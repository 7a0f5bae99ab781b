import { CheckMark } from '@Components/CheckButton';
import { commonStyles } from '@Components/commonStyles';
import { Column } from '@Components/Stack';
import { Caption, Text } from '@Components/Text';
import { Touchable } from '@Components/Touchable';
import { GAP, RADIUS } from '@Constants/layout';
import { useTheme, useTranslate } from '@Contexts/contexts';
import type { Product, ProductId } from '@Domain/Premium/product';
import { joinDetails } from '@Locales/joinDetails';
import type { TFunction } from 'i18next';
import { StyleSheet, View } from 'react-native';

export function describePrice(t: TFunction, { id, displayPrice, trialDayCount }: Product): string {
  const price = t(`paywall.prices.${id}`, { price: displayPrice });
  return trialDayCount === null
    ? price
    : t('paywall.trialThen', { trial: t('paywall.trial', { count: trialDayCount }), price });
}

function calculateYearlySavingPercent(products: Product[]): number {
  const getPrice = (productId: ProductId) =>
    products.find(({ id }) => id === productId)?.price ?? NaN;
  return Math.floor(100 * (1 - getPrice('yearly') / (12 * getPrice('monthly'))));
}

interface ProductListProps {
  products: Product[];
  selectedId: ProductId;
  disabled: boolean;
  onSelect: (productId: ProductId) => void;
}

export function ProductList({ products, selectedId, disabled, onSelect }: ProductListProps) {
  const t = useTranslate();
  const { colors, tones } = useTheme();
  const savingPercent = calculateYearlySavingPercent(products);
  return (
    <Column role="radiogroup" aria-label={t('paywall.title')} gap={8}>
      {products.map(({ id, displayPrice, trialDayCount }) => {
        const isSelected = id === selectedId;
        const perks = joinDetails([
          trialDayCount !== null && t('paywall.trial', { count: trialDayCount }),
          id === 'yearly' && savingPercent > 0 && t('paywall.saving', { percent: savingPercent }),
        ]);
        return (
          <Touchable
            key={id}
            role="radio"
            aria-checked={isSelected}
            disabled={disabled}
            onPress={() => onSelect(id)}
            style={[
              styles.product,
              {
                backgroundColor: colors.card,
                borderColor: isSelected ? tones.indigo.fill : colors.card,
              },
            ]}
          >
            <CheckMark isChecked={isSelected} tone="indigo" />
            <View style={commonStyles.fill}>
              <Text preset="headline">{t(`paywall.products.${id}`)}</Text>
              <Caption color={perks ? 'green' : 'secondary'}>
                {perks || t(id === 'lifetime' ? 'paywall.payOnce' : 'paywall.cancelAnyTime')}
              </Caption>
            </View>
            <Text preset="headline">{displayPrice}</Text>
          </Touchable>
        );
      })}
    </Column>
  );
}

const styles = StyleSheet.create({
  product: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: RADIUS.card,
    borderWidth: 2,
  },
});
