import { Button } from '@Components/Button';
import { commonStyles } from '@Components/commonStyles';
import { Introduction } from '@Components/EmptyState';
import { GradientCard } from '@Components/GradientCard';
import { IconBadge } from '@Components/Icon';
import { Notice } from '@Components/Notice';
import { ScreenBody, ScreenFrame } from '@Components/Screen';
import { LoadingState } from '@Components/Spinner';
import { Row } from '@Components/Stack';
import { Caption, Text } from '@Components/Text';
import { CATEGORIES } from '@Constants/categories';
import { useFormatter, useTranslate } from '@Contexts/contexts';
import type { Entitlement } from '@Domain/Premium/entitlement';
import { PREMIUM_FEATURES } from '@Domain/Premium/featureAccess';
import type { Product, ProductId } from '@Domain/Premium/product';
import { useBusyAction } from '@Hooks/useBusyAction';
import { useIsNarrow } from '@Hooks/useContentWidth';
import { useDeviceQuery } from '@Hooks/useDeviceQuery';
import { useLeaveScreen } from '@Hooks/useLeaveScreen';
import { useQuery } from '@Hooks/useQuery';
import { useRunAction } from '@Hooks/useRunAction';
import type { ScreenRouteProps } from '@Routes/routeParams';
import type { PromptName } from '@Store/flagsSlice';
import type { AppContext } from '@UseCases/context';
import { readEntitlement, readFeatureAccess } from '@UseCases/Premium/entitlementCache';
import {
  fetchProducts,
  purchasePremium,
  restorePremium,
  type StoreOutcome,
} from '@UseCases/Premium/purchasePremium';
import { compact } from 'es-toolkit';
import { useState } from 'react';
import { View } from 'react-native';

import { OutcomeNotice } from './Components/OutcomeNotice';
import { describePrice, ProductList } from './Components/ProductList';

function Benefits({ headline, isCondensed }: { headline?: string; isCondensed?: boolean }) {
  const t = useTranslate();
  const isNarrow = useIsNarrow();
  return (
    <GradientCard isTall>
      {headline && (
        <Text role="heading" preset={isNarrow ? 'heading' : 'title'} color="onPrimary">
          {headline}
        </Text>
      )}
      {PREMIUM_FEATURES.map((feature) => (
        <Row key={feature}>
          <IconBadge isRound isFilled category={CATEGORIES[feature]} size={isNarrow ? 32 : 38} />
          <View style={commonStyles.fill}>
            <Text preset="label" color="onPrimary">
              {t(`paywall.features.${feature}`)}
            </Text>
            {!isCondensed && (
              <Caption color="onPrimary">{t(`paywall.benefits.${feature}`)}</Caption>
            )}
          </View>
        </Row>
      ))}
    </GradientCard>
  );
}

function ManageButton() {
  const t = useTranslate();
  const runAction = useRunAction();
  return (
    <Button
      isSmall
      variant="text"
      label={t('paywall.manage')}
      onPress={() => runAction(({ billing }) => billing.openSubscriptionManagement())}
    />
  );
}

function PremiumStatus({ entitlement, isNew }: { entitlement: Entitlement; isNew: boolean }) {
  const t = useTranslate();
  const { formatDateTime } = useFormatter();
  const leaveScreen = useLeaveScreen();
  const { kind, expiresAt } = entitlement;
  const message = compact([
    kind !== 'none' && t(`paywall.kinds.${kind}`),
    expiresAt && t('paywall.until', { time: formatDateTime(Date.parse(expiresAt)) }),
  ]).join('\n');
  return (
    <ScreenBody footer={<Button label={t('common.continue')} onPress={leaveScreen} />}>
      <Introduction
        category={CATEGORIES.premium}
        title={t(isNew ? 'paywall.welcome' : 'paywall.already')}
        message={message}
      />
      <Benefits />
      {kind !== 'lifetime' && <ManageButton />}
    </ScreenBody>
  );
}

function Offer({ source }: { source: PromptName }) {
  const t = useTranslate();
  const isNarrow = useIsNarrow();
  const leaveScreen = useLeaveScreen();
  const { isBusy, runBusyAction } = useBusyAction();
  const { status, data: products = [], reloadQuery } = useDeviceQuery(fetchProducts);
  const [selectedId, setSelectedId] = useState<ProductId>('yearly');
  const [outcome, setOutcome] = useState<StoreOutcome | null>(null);
  const product = products.find(({ id }) => id === selectedId) ?? products.at(0);

  function contactStore(request: (context: AppContext) => Promise<StoreOutcome>) {
    setOutcome(null);
    return runBusyAction(async (context) => setOutcome(await request(context)));
  }

  function getPurchaseLabel({ id, trialDayCount }: Product): string {
    if (outcome === 'timeout' || outcome === 'unreachable') return t('common.tryAgain');
    if (trialDayCount !== null) return t('paywall.startTrial');
    return t(id === 'lifetime' ? 'paywall.buy' : 'paywall.subscribe');
  }

  return (
    <ScreenBody
      footer={
        (product || outcome) && (
          <>
            <OutcomeNotice outcome={outcome} />
            {outcome === 'pending' && <Button label={t('common.continue')} onPress={leaveScreen} />}
            {product && outcome !== 'pending' && (
              <>
                <Caption preset="small" isCentered>
                  {describePrice(t, product)}
                </Caption>
                <Button
                  label={getPurchaseLabel(product)}
                  isBusy={isBusy}
                  onPress={() =>
                    contactStore((context) => purchasePremium(context, product.id, setOutcome))
                  }
                />
              </>
            )}
          </>
        )
      }
    >
      <Benefits headline={t(`paywall.headlines.${source}`)} isCondensed={isNarrow} />
      {status === 'loading' && <LoadingState message={t('paywall.loading')} />}
      {status !== 'loading' && !product && (
        <Notice
          category={CATEGORIES.warning}
          title={t('paywall.outcomes.unreachable.title')}
          message={t('paywall.noPrices')}
          action={{ label: t('common.tryAgain'), onPress: reloadQuery }}
        />
      )}
      {product && (
        <ProductList
          products={products}
          selectedId={product.id}
          disabled={isBusy}
          onSelect={setSelectedId}
        />
      )}
      <Button
        isSmall
        variant="text"
        label={t('paywall.restore')}
        disabled={isBusy}
        onPress={() => contactStore((context) => restorePremium(context, setOutcome))}
      />
      <Caption preset="small">{t('paywall.terms')}</Caption>
      <Caption preset="small">{t('about.privacy')}</Caption>
      <ManageButton />
    </ScreenBody>
  );
}

export function PaywallScreen({ route }: ScreenRouteProps<'Paywall'>) {
  const t = useTranslate();
  const entitlement = useQuery(readEntitlement);
  const { isPremium } = useQuery(readFeatureAccess);
  const [wasPremium] = useState(isPremium);
  return (
    <ScreenFrame title={t('paywall.title')}>
      {isPremium && entitlement ? (
        <PremiumStatus entitlement={entitlement} isNew={!wasPremium} />
      ) : (
        <Offer source={route.params?.source ?? 'premium'} />
      )}
    </ScreenFrame>
  );
}
