import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, type StyleProp, View, type ViewStyle } from 'react-native';

import { PermissionNotice } from '@/components/PermissionNotice';
import { PhotoImage } from '@/components/photos/PhotoImage';
import { PhotoViewer } from '@/components/photos/PhotoViewer';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import type { PhotoFields } from '@/domain/photo';
import type { ToothRecord } from '@/domain/toothRecord';
import { createStyleHook } from '@/theme/createStyleHook';
import { RADIUS, SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeProvider';

import type { ToothFormState } from '../useToothForm';
import { PhotoActions } from './PhotoActions';
import type { PhotoPicker } from './usePhotoPicker';

interface PhotoSectionProps {
  form: ToothFormState;
  record: ToothRecord;
  picker: PhotoPicker;
  isReadOnly: boolean;
}

export function PhotoSection({ form, record, picker, isReadOnly }: PhotoSectionProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const photos = useWatch({ control: form.control, name: 'photos' });
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);
  const [firstPhoto, ...otherPhotos] = photos;
  if (isReadOnly && !firstPhoto) return null;

  function changePhotos(nextPhotos: PhotoFields[]) {
    setViewerIndex(null);
    form.setValue('photos', nextPhotos);
  }

  const renderThumbnail = (photo: PhotoFields, index: number, style: StyleProp<ViewStyle>) => (
    <Touchable
      key={photo.id}
      label={t('photos.label', { number: index + 1 })}
      onPress={() => setViewerIndex(index)}
    >
      <PhotoImage fileUri={photo.fileUri} style={style} />
    </Touchable>
  );

  return (
    <Field label={t('photos.title')} errorMessage={picker.errorMessage}>
      <View style={styles.content}>
        <View style={styles.row}>
          {firstPhoto ? (
            renderThumbnail(firstPhoto, 0, styles.largePhoto)
          ) : (
            <PhotoPlaceholder isBusy={picker.isBusy} style={styles.largePhoto} />
          )}
          {!isReadOnly && (
            <View style={styles.buttons}>
              <Button
                variant="secondary"
                icon="camera-outline"
                label={t('photos.take')}
                isDisabled={picker.isBusy}
                onPress={() => picker.addPhoto('camera')}
                style={styles.button}
              />
              <Button
                variant="secondary"
                icon="images-outline"
                label={t('photos.choose')}
                isDisabled={picker.isBusy}
                onPress={() => picker.addPhoto('library')}
                style={styles.button}
              />
            </View>
          )}
        </View>
        {firstPhoto && (otherPhotos.length > 0 || picker.isBusy) && (
          <View style={styles.row}>
            {otherPhotos.map((photo, index) =>
              renderThumbnail(photo, index + 1, styles.smallPhoto),
            )}
            {picker.isBusy && <PhotoPlaceholder isBusy style={styles.smallPhoto} />}
          </View>
        )}
        {picker.isCameraDenied && (
          <PermissionNotice icon="camera-outline" message={t('photos.cameraDenied')} />
        )}
      </View>
      {viewerIndex !== null && (
        <PhotoViewer
          photos={photos}
          initialIndex={viewerIndex}
          onClose={() => setViewerIndex(null)}
          renderFooter={(photo) => (
            <PhotoActions
              photo={photo}
              photos={photos}
              record={record}
              isReadOnly={isReadOnly}
              onChange={changePhotos}
            />
          )}
        />
      )}
    </Field>
  );
}

function PhotoPlaceholder({ isBusy, style }: { isBusy: boolean; style: StyleProp<ViewStyle> }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={[style, useStyles().placeholder]}>
      {isBusy ? (
        <ActivityIndicator aria-label={t('common.loading')} color={colors.accent} />
      ) : (
        <Icon name="happy-outline" size={44} color="textSecondary" />
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  content: { gap: SPACING.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  largePhoto: { width: 132, height: 132, borderRadius: RADIUS.control },
  smallPhoto: { width: 61, height: 61, borderRadius: RADIUS.small },
  buttons: { flexGrow: 1, flexShrink: 1, gap: SPACING.sm },
  button: { flexGrow: 1 },
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
