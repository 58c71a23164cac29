import type { IconName } from '@/constants/looks';

export const TOPICS = ['rates', 'faqs', 'safety', 'news'] as const;

export const TOPIC_ICONS: Record<(typeof TOPICS)[number], IconName> = {
  rates: 'pricetags-outline',
  faqs: 'help-circle-outline',
  safety: 'shield-checkmark-outline',
  news: 'newspaper-outline',
};
