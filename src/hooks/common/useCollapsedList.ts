import { useState } from 'react';
import { useTranslation } from 'react-i18next';

interface CollapsedList<Item> {
  visibleItems: readonly Item[];
  /** Undefined if every item fits. */
  toggleAction?: { label: string; onPress: () => void };
}

/** Shows the first `collapsedCount` of `items`, with a "Show all" action for a section header. */
export function useCollapsedList<Item>(
  items: readonly Item[],
  collapsedCount: number,
): CollapsedList<Item> {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  if (items.length <= collapsedCount) return { visibleItems: items };

  return {
    visibleItems: isExpanded ? items : items.slice(0, collapsedCount),
    toggleAction: {
      label: t(isExpanded ? 'analytics.showFewer' : 'analytics.showAll'),
      onPress: () => setIsExpanded(!isExpanded),
    },
  };
}
