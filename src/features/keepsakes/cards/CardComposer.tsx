import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CARD_SIZE } from '@/artwork/cardBackgrounds';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { useAsyncAction } from '@/components/useAsyncAction';
import { createFileName, getOutputUri } from '@/documents/outputFile';
import { useServices } from '@/services/services';
import { createStyleHook } from '@/theme/createStyleHook';
import { SPACING } from '@/theme/metrics';

import { PreviewArea } from '../PreviewArea';
import { TemplateChips } from '../TemplateChips';
import type { ToothSelection } from '../toothSelection';
import { CARD_DESIGN_IDS, CARD_DESIGNS, type CardDesignId } from './cardDesigns';
import { ShareCard } from './ShareCard';
import { useCardPhoto } from './useCardPhoto';

const IMAGE_SIZE = { width: 1080, height: 1350 };

export function CardComposer({ child, record }: ToothSelection) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { files, printer, sharing } = useServices();
  const [designId, setDesignId] = useState<CardDesignId>('night');
  const photo = useCardPhoto(record.photos);
  const cardRef = useRef<View>(null);

  const shareAction = useAsyncAction(async () => {
    const nameParts = [child.name, t('keepsakes.fileNames.card'), record.tooth.lostDate];
    const uri = getOutputUri(files, createFileName(nameParts, 'jpg'));
    await files.writeBytes(uri, await printer.renderJpeg(cardRef, IMAGE_SIZE));
    await sharing.shareFile(uri, 'image/jpeg');
  });

  return (
    <>
      <TemplateChips
        label={t('keepsakes.design')}
        ids={CARD_DESIGN_IDS}
        getName={(id) => t(`keepsakes.card.designs.${id}`)}
        value={designId}
        onChange={setDesignId}
      />
      <PreviewArea contentSize={CARD_SIZE}>
        {(size) => (
          <View style={[styles.preview, size]}>
            {/* A capture ignores a parent's transform, so the image is the same on every screen. */}
            <View style={{ transform: [{ scale: size.width / CARD_SIZE.width }] }}>
              <ShareCard
                ref={cardRef}
                child={child}
                record={record}
                design={CARD_DESIGNS[designId]}
                photoUri={photo.uri}
                onPhotoLoad={photo.markLoaded}
                onPhotoError={photo.markFailed}
              />
            </View>
          </View>
        )}
      </PreviewArea>
      {shareAction.errorMessage !== undefined && (
        <Notice tone="error" message={shareAction.errorMessage} />
      )}
      <View style={styles.actions}>
        {photo.hasAlternatives && (
          <IconButton
            icon="images-outline"
            label={t('keepsakes.card.nextPhoto')}
            onPress={photo.selectNext}
          />
        )}
        <Button
          icon="share-outline"
          label={t('keepsakes.card.share')}
          isLoading={photo.isLoading || shareAction.isRunning}
          onPress={shareAction.run}
          style={styles.shareButton}
        />
      </View>
    </>
  );
}

const useStyles = createStyleHook((colors) => ({
  preview: {
    alignItems: 'center',
    justifyContent: 'center',
    boxShadow: `0 8px 24px ${colors.shadow}`,
  },
  actions: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  shareButton: { flex: 1 },
}));
