import { useState } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';

import { ChildSwitcher } from '@/components/children/ChildSwitcher';
import { EarlierTeethButton } from '@/components/EarlierTeethButton';
import { EmptyState } from '@/components/EmptyState';
import { PhotoViewer } from '@/components/photos/PhotoViewer';
import { ReadOnlyNotice } from '@/components/plus/ReadOnlyNotice';
import { QueryStatus } from '@/components/QueryBoundary';
import { HeaderCard } from '@/components/ui/HeaderCard';
import { TabScreen, useTabContentStyle } from '@/components/ui/TabScreen';
import { Text } from '@/components/ui/Text';
import type { Child } from '@/domain/child';
import { TOOTH_COUNT } from '@/domain/toothPositions';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { useActiveChild, useCanEditChild } from '@/store/hooks';
import { useGetLostToothRecordsQuery } from '@/store/teethApi';
import { SPACING } from '@/theme/metrics';

import { ExportSuggestion } from './ExportSuggestion';
import { groupByAge } from './groupByAge';
import { JournalEntry } from './JournalEntry';
import { ToothCaption } from './ToothCaption';

export function JournalScreen() {
  const child = useActiveChild();
  return child ? <ChildJournal key={child.id} child={child} /> : null;
}

function ChildJournal({ child }: { child: Child }) {
  const { t, formatter } = useLocalization();
  const contentStyle = useTabContentStyle();
  const canEdit = useCanEditChild(child.id);
  const recordsQuery = useGetLostToothRecordsQuery(child.id);
  const [viewedPhotoId, setViewedPhotoId] = useState<string | null>(null);
  const records = recordsQuery.currentData ?? [];
  const photos = records.flatMap((record) =>
    record.photos.map((photo) => ({ ...photo, tooth: record.tooth })),
  );
  const viewerIndex = photos.findIndex((photo) => photo.id === viewedPhotoId);

  const subtitle = records[0]
    ? t('journal.summary', {
        count: records.length,
        monthYear: formatter.formatMonthYear(records[0].tooth.lostDate),
      })
    : t('journal.subtitle');

  const header = (
    <View style={styles.header}>
      <HeaderCard title={t('journal.title')} subtitle={subtitle}>
        <ChildSwitcher child={child} />
      </HeaderCard>
      <ReadOnlyNotice child={child} />
      <ExportSuggestion />
    </View>
  );

  const earlierTeethButton =
    canEdit && records.length < TOOTH_COUNT ? <EarlierTeethButton /> : null;

  if (records.length === 0) {
    return (
      <TabScreen>
        {header}
        {recordsQuery.currentData ? (
          <EmptyState title={t('journal.emptyTitle')} message={t('journal.emptyMessage')}>
            {earlierTeethButton}
          </EmptyState>
        ) : (
          <QueryStatus query={recordsQuery} />
        )}
      </TabScreen>
    );
  }

  return (
    <TabScreen isScrollable={false}>
      <SectionList
        sections={groupByAge(records, child.birthDate)}
        keyExtractor={(record) => record.tooth.id}
        initialNumToRender={8}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={[contentStyle, styles.list]}
        ListHeaderComponent={header}
        ListFooterComponent={earlierTeethButton}
        renderSectionHeader={({ section }) => (
          <Text role="heading" variant="label" color="textSecondary" style={styles.sectionTitle}>
            {t('journal.ageSection', { count: section.years })}
          </Text>
        )}
        renderItem={({ item }) => (
          <JournalEntry
            record={item}
            child={child}
            isLatest={item.ordinal === records.length}
            canEdit={canEdit}
            onPhotoPress={setViewedPhotoId}
          />
        )}
      />
      {viewerIndex >= 0 && (
        <PhotoViewer
          photos={photos}
          initialIndex={viewerIndex}
          renderFooter={({ tooth }) => (
            <ToothCaption tooth={tooth} child={child} titleVariant="heading" />
          )}
          onClose={() => setViewedPhotoId(null)}
        />
      )}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  // A virtualized list measures its cells, so the spacing is inside them.
  list: { gap: 0 },
  header: { gap: SPACING.md, marginBottom: 12 },
  sectionTitle: { marginTop: 4, marginBottom: SPACING.sm },
});
