import { useTranslation } from 'react-i18next';

import { MouthDiagram } from '@/components/mouth/MouthDiagram';
import { Text } from '@/components/ui/Text';
import { applyEarlierLoss, type EarlierLoss } from '@/domain/earlierLoss';
import { isToothLost, type Tooth } from '@/domain/tooth';

interface TeethSelectorProps {
  teeth: Tooth[];
  losses: EarlierLoss[];
  onChange: (losses: EarlierLoss[]) => void;
}

export function TeethSelector({ teeth, losses, onChange }: TeethSelectorProps) {
  const { t } = useTranslation();
  const savedLossIds = teeth.filter(isToothLost).map((tooth) => tooth.id);
  const previewTeeth = teeth.map((tooth) => {
    const loss = losses.find(({ toothId }) => toothId === tooth.id);
    return loss ? { ...tooth, ...applyEarlierLoss(tooth, loss) } : tooth;
  });

  function toggleTooth({ id: toothId }: Tooth) {
    const otherLosses = losses.filter((loss) => loss.toothId !== toothId);
    const newLoss = {
      toothId,
      lostDate: null,
      isLostDateApproximate: false,
      isAdultErupted: false,
    };
    onChange(otherLosses.length < losses.length ? otherLosses : [...losses, newLoss]);
  }

  return (
    <MouthDiagram
      teeth={previewTeeth}
      selectedToothIds={losses.map((loss) => loss.toothId)}
      isToothDisabled={(tooth) => savedLossIds.includes(tooth.id)}
      onToothPress={toggleTooth}
    >
      <Text variant="heading" color="accent" align="center" maxFontSizeMultiplier={1.2}>
        {t('earlierTeeth.selectedCount', { count: losses.length })}
      </Text>
    </MouthDiagram>
  );
}
