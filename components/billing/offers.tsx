import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import type { Entitlement } from '@/core/api/billing';
import { billing, type Offer } from '@/lib/billing/billing-service';
import { keepEntitlement } from '@/lib/billing/entitlement';
import { useIsPro } from '@/lib/billing/subscription';
import { causeOf } from '@/lib/notices/notices';

/** Buying, restoring and cancelling, with the reason for any failure. */
export function Offers(): ReactElement {
  const { t } = useTranslation();
  const isPro = useIsPro();
  const [offers, setOffers] = useState<Offer[]>();
  const [problem, setProblem] = useState<string>();

  useEffect(() => {
    billing.getPlans().then(setOffers, (error: unknown) => setProblem(causeOf(error)));
  }, []);

  const run = (ask: () => Promise<Entitlement>, ifFree?: string): Promise<void> =>
    keepEntitlement(ask).then(
      (entitlement) => setProblem(entitlement.isPro ? undefined : ifFree),
      (error: unknown) => setProblem(causeOf(error)),
    );

  return (
    <>
      {problem && <Banner tone="danger" message={problem} />}
      {isPro ? (
        <>
          <Banner tone="success" message={t('billing.active')} testID="subscribed" />
          <Button variant="quiet" label={t('billing.cancel')} onPress={() => run(billing.cancel)} />
        </>
      ) : (
        <>
          {offers?.length === 0 && <Banner message={t('billing.refusals.billing_unavailable')} />}
          {offers?.map(({ plan, price }) => (
            <Button
              key={plan}
              variant={plan === 'monthly' ? 'primary' : 'secondary'}
              label={t(`billing.buy.${plan}`, { price: price ?? t('billing.noCharge') })}
              onPress={() => run(() => billing.purchase(plan))}
              testID={`buy-${plan}`}
            />
          ))}
          <Button
            variant="quiet"
            label={t('billing.restore')}
            onPress={() => run(billing.restore, t('billing.nothingToRestore'))}
          />
        </>
      )}
    </>
  );
}
