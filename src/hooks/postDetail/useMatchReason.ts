import { useTranslation } from 'react-i18next';
import { useFormatters } from '@/i18n/useFormatters';
import { joinDetails } from '@/utils/joinDetails';
import type { MatchedProfile } from './usePostMatches';

/** An acronym, such as "MPB", keeps its capitals. */
function convertToMidSentenceCase(label: string): string {
  return label === label.toUpperCase() ? label : label.toLowerCase();
}

/** "Bass · samba · 4 km · available as a substitute". */
export function useMatchReason(): (matchedProfile: MatchedProfile) => string {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  return ({ profile, match }) => {
    const sharedLabels = [
      ...match.instruments.map((instrument) => t(`catalog.instrument.${instrument}`)),
      ...match.genres.map((genre) => t(`catalog.genre.${genre}`)),
    ];
    return joinDetails(
      ...sharedLabels.map((label, index) =>
        index === 0 ? label : convertToMidSentenceCase(label),
      ),
      profile.locationPrecision === 'city' ? profile.city : formatDistance(match.distanceKm),
      match.isAvailableAsSubstitute && t('posts.matches.substitute'),
      match.isFreeOnEventDay && t('posts.matches.freeOnEventDay'),
    );
  };
}
