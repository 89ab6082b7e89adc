import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Plan } from '../../../domain/subscription/entitlement';
import { Button, ChoiceCard, Hero, Loaded, Notice, Screen, Text } from '../../components/common';
import { Benefits } from '../../components/subscription/Benefits';
import { TestStoreNotice } from '../../components/subscription/TestStoreNotice';
import { useFormat } from '../../hooks/common/useFormat';
import { usePaywall } from '../../hooks/subscription/usePaywall';
import { usePlanSummary } from '../../hooks/subscription/usePlanSummary';
import type { ScreenProps } from '../../navigation/types';

export function PaywallScreen({ navigation }: ScreenProps<'Paywall'>) {
  const { t } = useTranslation();
  const format = useFormat();
  const { active, title, subtitle } = usePlanSummary();
  const { shop, buy, restore, isTestStore } = usePaywall();
  const [chosen, choose] = useState<Plan>('yearly');
  const hasTrial = Boolean(shop.value?.offers.find(({ plan }) => plan === chosen)?.trialDays);

  const footer = active ? (
    <Button label={t('common.done')} onPress={navigation.goBack} />
  ) : (
    shop.value?.onSale && (
      <Button
        label={t(hasTrial ? 'subscription.startTrial' : 'subscription.subscribe')}
        busy={buy.busy}
        onPress={() => buy.run(chosen)}
      />
    )
  );

  return (
    <Screen closes title={t('subscription.title')} footer={footer}>
      <Hero title={title} subtitle={subtitle}>
        <Benefits />
      </Hero>
      {!active && (
        <Loaded from={shop}>
          {({ offers, onSale }) =>
            onSale ? (
              <>
                {offers.map(({ plan, price, currency }) => (
                  <ChoiceCard
                    key={plan}
                    title={t(`subscription.plans.${plan}`)}
                    subtitle={t(`subscription.prices.${plan}`, {
                      price: format.money(price, currency),
                    })}
                    selected={plan === chosen}
                    onPress={() => choose(plan)}
                  />
                ))}
                <Text variant="caption" centered>
                  {t(hasTrial ? 'subscription.trialTerms' : 'subscription.terms')}
                </Text>
                <Button
                  compact
                  variant="text"
                  label={t('subscription.restore')}
                  busy={restore.busy}
                  onPress={restore.run}
                />
                {isTestStore && <TestStoreNotice />}
              </>
            ) : (
              <Notice message={t('subscription.errors.notOnSale')} />
            )
          }
        </Loaded>
      )}
    </Screen>
  );
}
