import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { FieldError } from '@/components/ui/Field';
import { useAsyncAction } from '@/components/useAsyncAction';
import type { PhotoFields } from '@/domain/photo';
import type { ToothRecord } from '@/domain/toothRecord';
import { useRemovePhotoMutation } from '@/store/teethApi';
import { SPACING } from '@/theme/metrics';

interface PhotoActionsProps {
  photo: PhotoFields;
  /** The form's photos, which `onChange` replaces. */
  photos: PhotoFields[];
  record: ToothRecord;
  isReadOnly: boolean;
  onChange: (photos: PhotoFields[]) => void;
}

export function PhotoActions({ photo, photos, record, isReadOnly, onChange }: PhotoActionsProps) {
  const { t } = useTranslation();
  const [removePhoto] = useRemovePhotoMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  const otherPhotos = photos.filter(({ id }) => id !== photo.id);

  // A saved photo is deleted at once, because a read-only tooth has no Save button.
  const deleteAction = useAsyncAction(async () => {
    const isSaved = record.photos.some(({ id }) => id === photo.id);
    if (isSaved) await removePhoto({ tooth: record.tooth, photoId: photo.id }).unwrap();
    onChange(otherPhotos);
  });

  return (
    <View style={styles.row}>
      {!isReadOnly && photos[0]?.id !== photo.id && (
        <Button
          variant="secondary"
          icon="star-outline"
          label={t('photos.makeFirst')}
          onPress={() => onChange([photo, ...otherPhotos])}
          style={styles.button}
        />
      )}
      <Button
        variant="danger"
        icon="trash-outline"
        label={t('photos.delete')}
        onPress={() => setIsConfirming(true)}
        style={styles.button}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title={t('photos.deleteTitle')}
        message={t('photos.deleteMessage')}
        confirmLabel={t('common.delete')}
        isLoading={deleteAction.isRunning}
        onConfirm={deleteAction.run}
        onClose={() => setIsConfirming(false)}
      >
        <FieldError message={deleteAction.errorMessage} />
      </ConfirmSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1, flexShrink: 1 },
});
