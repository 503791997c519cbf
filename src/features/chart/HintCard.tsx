import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { ActionCard } from '@/components/ui/ActionCard';
import type { IconName } from '@/components/ui/Icon';
import type { ChartHint } from '@/domain/chartHint';
import type { Tooth } from '@/domain/tooth';
import { TYPICAL_AGES } from '@/domain/typicalAges';

interface HintContent {
  icon: IconName;
  title: string;
  subtitle: string;
  path: string;
}

export function HintCard({ hint }: { hint: ChartHint }) {
  const { t } = useTranslation();
  const { path, ...content } = getHintContent(hint, t);
  return <ActionCard {...content} onPress={() => router.navigate(path)} />;
}

function getHintContent(hint: ChartHint, t: TFunction): HintContent {
  const getToothName = (tooth: Tooth) => t(`teeth.names.${tooth.position}`);

  switch (hint.type) {
    case 'toothNight':
      return {
        icon: 'moon',
        title: t('hints.toothNight.title'),
        subtitle: t('hints.toothNight.subtitle'),
        path: `/tooth/${hint.tooth.id}`,
      };
    case 'loose': {
      const toothName = getToothName(hint.tooth);
      return {
        icon: 'hourglass-outline',
        title: t('hints.loose.title', { count: hint.looseCount }),
        subtitle:
          hint.dayCount === 0
            ? t('hints.loose.sinceToday', { toothName })
            : t('hints.loose.duration', { toothName, count: hint.dayCount }),
        path: `/tooth/${hint.tooth.id}`,
      };
    }
    case 'empty':
      return {
        icon: 'hand-left-outline',
        title: t('hints.empty.title'),
        subtitle: t('hints.empty.subtitle'),
        path: '/earlier-teeth',
      };
    case 'next': {
      const { min, max } = TYPICAL_AGES[hint.tooth.position].loss;
      const teeth = hint.pairedTooth ? [hint.tooth, hint.pairedTooth] : [hint.tooth];
      return {
        icon: 'sparkles-outline',
        title: t('hints.next.title', { min, max }),
        subtitle: teeth.map(getToothName).join('\n'),
        path: `/tooth/${hint.tooth.id}`,
      };
    }
    case 'complete':
      return {
        icon: 'ribbon-outline',
        title: t('hints.complete.title'),
        subtitle: t('hints.complete.subtitle'),
        path: '/keepsakes?section=book',
      };
  }
}
