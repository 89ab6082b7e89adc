import { useTranslation } from 'react-i18next';
import { Hero, ListRow, Screen } from '../../components/common';

export function AboutScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('profile.about.title')}>
      <Hero glyph="glass-wine" title={t('common.appName')} subtitle={t('account.welcome.pitch')} />
      <ListRow
        inset
        icon="id-card-outline"
        title={t('profile.about.adults')}
        subtitle={t('profile.about.adultsHint')}
      />
      <ListRow
        inset
        icon="megaphone-outline"
        title={t('profile.about.noAds')}
        subtitle={t('profile.about.noAdsHint')}
      />
      <ListRow
        inset
        icon="cart-outline"
        title={t('profile.about.noSales')}
        subtitle={t('profile.about.noSalesHint')}
      />
      <ListRow
        inset
        icon="school-outline"
        title={t('profile.about.independent')}
        subtitle={t('profile.about.independentHint')}
      />
    </Screen>
  );
}
