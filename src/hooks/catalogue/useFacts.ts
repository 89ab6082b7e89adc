import { useTranslation } from 'react-i18next';
import { fullAddress, phoneLink, websiteLink } from '../../../domain/catalogue/pages/contact';
import type { Venue } from '../../../domain/catalogue/records';
import type { Summary } from '../../../domain/catalogue/tables';
import type { Fact } from '../../components/catalogue/page/FactCard';
import { useContactActions } from './useContactActions';
import { useOpenRecord } from './useOpenRecord';
import { useRegionPath } from './useRegionPath';

const MOST_ALIASES_SHOWN = 5;

/** The facts that more than one kind of page shows. */
export function useFacts(summary: Summary) {
  const { t } = useTranslation();
  const openRecord = useOpenRecord();
  const { copy, open } = useContactActions();
  const { region, path } = useRegionPath(summary);

  function contact(venue: Partial<Venue> = {}): Fact[] {
    const { phone = '', website, visitInfo } = venue;
    const address = fullAddress(venue) ?? '';
    const site = websiteLink(website);
    const number = phoneLink(phone);
    return [
      { glyph: 'door-open', label: t('catalogue.facts.visiting'), value: visitInfo },
      {
        glyph: 'map-marker-outline',
        label: t('catalogue.facts.address'),
        value: address,
        action: {
          name: t('catalogue.facts.copyAddress'),
          icon: 'copy-outline',
          onPress: () => copy(address),
        },
      },
      {
        glyph: 'phone-outline',
        label: t('catalogue.facts.phone'),
        value: phone,
        action: number
          ? {
              name: t('catalogue.facts.call'),
              icon: 'call-outline',
              onPress: () => open(number, phone),
            }
          : undefined,
      },
      {
        glyph: 'web',
        label: t('catalogue.facts.website'),
        value: site?.host,
        action: site && { icon: 'open-outline', onPress: () => open(site.url) },
      },
    ];
  }

  return {
    contact,
    producer: {
      glyph: 'home-variant-outline',
      label: t('common.type.producer'),
      value: summary.producerName,
      action: { onPress: () => openRecord({ type: 'producer', id: summary.producerId! }) },
    } satisfies Fact,
    region: {
      glyph: 'earth',
      label: t(summary.type === 'region' ? 'catalogue.facts.partOf' : 'common.type.region'),
      value: path,
      action: region && { onPress: () => openRecord(region) },
    } satisfies Fact,
    grapes: (grapes?: string[]): Fact => ({
      glyph: 'fruit-grapes-outline',
      label: t('catalogue.facts.grapes'),
      value: grapes?.join(', '),
    }),
    aliases: (aliases?: string[]): Fact => ({
      glyph: 'tag-outline',
      label: t('catalogue.facts.aliases'),
      value: aliases?.slice(0, MOST_ALIASES_SHOWN).join(' · '),
    }),
  };
}
