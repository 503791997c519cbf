import { router } from 'expo-router';
import { View } from 'react-native';

import { ToothStateIcon } from '@/components/mouth/ToothStateIcon';
import { PhotoImage } from '@/components/photos/PhotoImage';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { Child } from '@/domain/child';
import type { LostToothRecord } from '@/domain/toothRecord';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { createStyleHook } from '@/theme/createStyleHook';
import { RADIUS, SPACING } from '@/theme/metrics';

import { ToothCaption } from './ToothCaption';

interface JournalEntryProps {
  record: LostToothRecord;
  child: Child;
  /** The latest entry shows its photo at full width. */
  isLatest: boolean;
  canEdit: boolean;
  onPhotoPress: (photoId: string) => void;
}

function getMissingContent({ tooth, photos }: LostToothRecord) {
  if (photos.length === 0) return tooth.story ? 'photo' : 'photoAndStory';
  return tooth.story ? null : 'story';
}

export function JournalEntry({
  record,
  child,
  isLatest,
  canEdit,
  onPhotoPress,
}: JournalEntryProps) {
  const { t, formatter } = useLocalization();
  const styles = useStyles();
  const { tooth, ordinal } = record;
  const [photo] = record.photos;
  const isLarge = isLatest && photo !== undefined;
  const nthTooth = t('teeth.nth', { count: ordinal, ordinal: true });
  const missingContent = canEdit ? getMissingContent(record) : null;
  const invitation = missingContent && t(`journal.invitations.${missingContent}`);
  const label = [
    nthTooth,
    t(`teeth.names.${tooth.position}`),
    formatter.formatLostDateAndAge(tooth, child.birthDate),
  ].join(', ');

  return (
    <Card style={[styles.card, !isLarge && styles.row]}>
      {photo && (
        <Touchable
          label={t('journal.viewPhoto', { nthTooth })}
          onPress={() => onPhotoPress(photo.id)}
        >
          <PhotoImage
            fileUri={photo.fileUri}
            style={isLarge ? styles.largePhoto : styles.thumbnail}
          />
        </Touchable>
      )}
      <Touchable
        label={label}
        accessibilityHint={tooth.story ?? invitation ?? undefined}
        onPress={() => router.navigate(`/tooth/${tooth.id}`)}
        style={[styles.row, isLarge ? styles.largeDetails : styles.fill]}
      >
        {!photo && (
          <View style={[styles.thumbnail, styles.placeholder]}>
            <ToothStateIcon state="lost" size={52} />
          </View>
        )}
        <View style={[styles.fill, styles.texts]}>
          <Text variant="label" color="gold">
            {nthTooth}
          </Text>
          <ToothCaption
            tooth={tooth}
            child={child}
            titleVariant={isLarge ? 'heading' : 'compactBold'}
          />
          {tooth.story !== null && (
            <Text variant="compact" numberOfLines={isLarge ? 6 : 3}>
              {tooth.story}
            </Text>
          )}
          {invitation && (
            <Text variant="captionBold" color="accent">
              {invitation}
            </Text>
          )}
        </View>
      </Touchable>
    </Card>
  );
}

const useStyles = createStyleHook((colors) => ({
  card: { marginBottom: 12, padding: SPACING.sm },
  row: { flexDirection: 'row', gap: 12 },
  fill: { flex: 1 },
  texts: { justifyContent: 'center', gap: 2 },
  largeDetails: { padding: SPACING.xs, paddingTop: 12 },
  largePhoto: { aspectRatio: 4 / 3, borderRadius: RADIUS.control },
  thumbnail: { width: 84, height: 84, borderRadius: RADIUS.control },
  placeholder: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.input },
}));
