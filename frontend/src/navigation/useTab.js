import { useText } from '../contexts/LanguageContext';

const useNoBadge = () => 0;

/** How a tab presents itself, in the tab bar and in the sidebar alike. */
export function useTab({ name, icon, activeIcon, useBadge = useNoBadge }, isCurrent) {
  const { t } = useText();
  const count = useBadge();
  const label = t(`navigation.tabs.${name}`);
  return {
    label,
    count,
    icon: isCurrent ? activeIcon : icon,
    accessibility: {
      'aria-label': count ? t('navigation.withBadge', { label, number: count }) : label,
      'aria-current': isCurrent ? 'page' : undefined,
      accessibilityState: { selected: isCurrent },
    },
  };
}
