import { i18n } from '../../i18n';

const WORDS_FOR = { type: 'entryType', element: 'element' };

/** A detail's value as a person reads it, or null where there is none. */
export function detailText(name, value) {
  if (value === null || value === undefined) return null;
  return name in WORDS_FOR ? i18n.t(`${WORDS_FOR[name]}.${value}`) : String(value);
}

/** "Penetration seal · Wall · 60 min" */
export const entrySummary = ({ type, element, fireRatingMin }) =>
  i18n.t('portal:logbook.summary', {
    type: detailText('type', type),
    element: detailText('element', element),
    minutes: fireRatingMin,
  });

export const joinFacts = (...facts) => facts.filter(Boolean).join(' · ');
