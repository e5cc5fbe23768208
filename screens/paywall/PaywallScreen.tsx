import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import {
  describePrice,
  describeRenewal,
  LAPSE_NOTICES,
  PERIOD_WORDING,
  SUBSCRIPTION_FEATURES,
} from './paywallWording';
import { useProducts } from './useProducts';
import { PURCHASE_ERROR_MESSAGE, usePurchase } from './usePurchase';
import { ChoiceCard } from '../../components/ChoiceCard';
import { FeatureList } from '../../components/FeatureList';
import { SettingsButton } from '../../components/SettingsButton';
import { Button, Notice, Screen, Spinner, Text } from '../../components/ui';
import { ESTIMATE_DISCLAIMER, SCOPE_DISCLAIMER } from '../../constants/disclaimers';
import { useAppStore } from '../../hooks/useAppContext';
import { useBackAction } from '../../hooks/useBackAction';
import { useRestorePurchases } from '../../hooks/useRestorePurchases';
import type { ScreenProps } from '../../navigation/routes';
import type { Product } from '../../services/billing/BillingService';

export function PaywallScreen({ navigation }: ScreenProps<'Paywall'>): ReactElement {
  const goBack = useBackAction();
  const lapseNotice = useAppStore('entitlement', (state) => LAPSE_NOTICES[state.status]);
  const recheckEntitlement = useAppStore('entitlement', (state) => state.recheckEntitlement);
  const { products, reloadProducts } = useProducts();
  const [period, setPeriod] = useState<Product['period']>('monthly');
  const selectedProduct = products?.find((product) => product.period === period) ?? products?.[0];
  const purchase = usePurchase();
  const restore = useRestorePurchases();

  function retryStore(): void {
    reloadProducts();
    void recheckEntitlement();
  }

  const hasFailed = purchase.failedProductId === selectedProduct?.id;
  const footer = (
    <>
      {hasFailed && <Notice tone="danger" title={PURCHASE_ERROR_MESSAGE} />}
      {selectedProduct && (
        <>
          <Button
            label={`${hasFailed ? 'Retry' : 'Buy'} for ${describePrice(selectedProduct)}`}
            isBusy={purchase.isRunning}
            isDisabled={restore.isRunning}
            onPress={() => purchase.run(selectedProduct.id)}
          />
          <Text variant="footnote" color="secondary" className="text-center">
            Renews every {PERIOD_WORDING[selectedProduct.period].unit} until you cancel.
          </Text>
        </>
      )}
      <View className="-my-2 flex-row flex-wrap justify-center gap-x-8">
        <Button
          variant="text"
          label="Restore"
          isBusy={restore.isRunning}
          isDisabled={purchase.isRunning}
          onPress={restore.run}
        />
        <Button variant="text" label="Privacy" onPress={() => navigation.navigate('Privacy')} />
        <Button variant="text" label="Terms" onPress={() => navigation.navigate('Terms')} />
      </View>
    </>
  );

  return (
    <Screen
      title="Unlock Uprights"
      onBack={goBack}
      headerActions={<SettingsButton />}
      footer={footer}
    >
      {lapseNotice && <Notice {...lapseNotice} />}
      <FeatureList features={SUBSCRIPTION_FEATURES} />
      {products === null && (
        <View className="py-20">
          <Spinner label="Loading prices" />
        </View>
      )}
      {products?.length === 0 && (
        <Notice
          tone="warning"
          title="The store is unavailable"
          message="Prices couldn’t be loaded. Check your connection, or try again later."
        >
          <Button variant="outlined" label="Retry" onPress={retryStore} />
        </Notice>
      )}
      {selectedProduct && (
        <>
          <View role="radiogroup" aria-label="Subscription" className="gap-2 pt-2">
            {products?.map((product) => (
              <ChoiceCard
                key={product.id}
                label={PERIOD_WORDING[product.period].label}
                description={PERIOD_WORDING[product.period].description}
                detail={describePrice(product)}
                isSelected={product === selectedProduct}
                isDisabled={purchase.isRunning}
                onPress={() => setPeriod(product.period)}
              />
            ))}
          </View>
          <Text variant="footnote" color="secondary">
            {describeRenewal(selectedProduct)} {SCOPE_DISCLAIMER} {ESTIMATE_DISCLAIMER}
          </Text>
        </>
      )}
      {!goBack && (
        <Button
          variant="outlined"
          label="Preview your plan"
          onPress={() => navigation.navigate('PlanPreview')}
        />
      )}
    </Screen>
  );
}
