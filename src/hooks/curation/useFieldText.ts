import { useTranslation } from 'react-i18next';
import type { RecordType } from '../../../domain/catalogue/kinds';
import type { FieldName, Fields } from '../../../domain/curation/fields';
import { periodsOf } from '../../../domain/curation/hoursForm';
import { writePosition } from '../../../domain/curation/typedPosition';
import type { Hours } from '../../../domain/near_me/hours';
import { FROM_MONDAY } from '../../../domain/near_me/weekOfHours';
import { useCatalogue } from '../../context/CatalogueContext';
import { useRecordLabels } from '../catalogue/useRecordLabels';
import { useFormat } from '../common/useFormat';
import { useHoursText } from '../near_me/useHoursText';
import { useCalendarText } from './useCalendarText';

const LABELS = {
  producerId: 'common.type.producer',
  name: 'common.name',
  kind: 'curation.field.kind',
  categories: 'curation.field.categories',
  category: 'curation.field.category',
  style: 'catalogue.facts.style',
  grapes: 'catalogue.facts.grapes',
  abv: 'catalogue.facts.abv',
  regionId: 'common.type.region',
  address: 'catalogue.facts.address',
  town: 'curation.field.town',
  position: 'curation.field.position',
  phone: 'catalogue.facts.phone',
  website: 'catalogue.facts.website',
  description: 'curation.field.description',
  visitInfo: 'curation.field.visitInfo',
  hours: 'nearMe.hours.title',
  retired: 'curation.field.closed',
} as const satisfies Record<FieldName, string>;

type Writers = { [Name in FieldName]?: (value: NonNullable<Fields[Name]>) => string[] };

/** A field's label, and its value as lines of text. */
export function useFieldText(type: RecordType) {
  const { t } = useTranslation();
  const format = useFormat();
  const hoursText = useHoursText();
  const calendar = useCalendarText();
  const { tables } = useCatalogue();
  const labelsOf = useRecordLabels();

  function nameOf(recordType: RecordType, id: string) {
    const summary = tables?.summary(recordType, id);
    return [summary ? labelsOf(summary).name : id];
  }

  const holidays = (rule: NonNullable<Hours['publicHolidays']>) =>
    typeof rule === 'string'
      ? t(`nearMe.hours.holidays.${rule}`)
      : t('nearMe.hours.holidays.times', { times: rule.flatMap(hoursText.span).join(', ') });

  // Unlike a venue's page, which shows the coming week, this leaves nothing out.
  const wholeHours = (hours: Hours) => [
    ...periodsOf(hours).map(({ days, open, close, season, unsure }) =>
      [
        FROM_MONDAY.filter((day) => days.includes(day))
          .map(calendar.weekday)
          .join(', '),
        ...hoursText.span({ open, close, unsure: unsure ?? undefined }),
        ...(season ? [hoursText.dates(season)] : []),
      ].join(' · '),
    ),
    ...(hours.closures ?? []).map((dates) =>
      t('nearMe.hours.closure', { dates: hoursText.dates(dates) }),
    ),
    ...(hours.byAppointment ? [t('nearMe.hours.otherwiseAppointment')] : []),
    ...(hours.publicHolidays ? [holidays(hours.publicHolidays)] : []),
    ...(hours.remark ? [hours.remark] : []),
  ];

  const writers: Writers = {
    producerId: (id) => nameOf('producer', id),
    regionId: (id) => nameOf('region', id),
    kind: (kind) => [t(`common.kind.${kind}`)],
    categories: (categories) => categories.map((category) => t(`common.category.${category}`)),
    category: (category) => [t(`common.category.${category}`)],
    grapes: (grapes) => grapes,
    abv: (abv) => [format.percent(abv / 100)],
    position: (position) => [writePosition(position)],
    hours: wholeHours,
    retired: (retired) => [t(retired ? 'curation.yes' : 'curation.no')],
  };

  function lines<Name extends FieldName>(name: Name, fields: Fields): string[] {
    const value = fields[name];
    return value == null ? [] : (writers[name]?.(value) ?? [String(value)]);
  }

  const label = (name: FieldName) =>
    t(name === 'retired' && type === 'drink' ? 'curation.field.retired' : LABELS[name]);
  return { label, lines, holidays };
}
