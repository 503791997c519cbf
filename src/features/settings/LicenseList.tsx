import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { ListSection } from '@/components/ui/List';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/theme/metrics';

import licenses from './licenses.json';

type License = (typeof licenses)[number];

export function LicenseList() {
  return (
    <ListSection>
      {licenses.map((license) => (
        <LicenseRow key={license.id} license={license} />
      ))}
    </ListSection>
  );
}

function LicenseRow({ license }: { license: License }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const packageCount = new Set(license.notices.flatMap((notice) => notice.packageNames)).size;
  const countText = t('legal.licenses.packageCount', { count: packageCount });
  return (
    <>
      <Touchable
        label={license.name}
        aria-valuetext={countText}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.row}
      >
        <View style={styles.texts}>
          <Text variant="bodyMedium">{license.name}</Text>
          <Text variant="caption" color="textSecondary">
            {countText}
          </Text>
        </View>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="textSecondary" />
      </Touchable>
      {isExpanded && <LicenseDetails license={license} />}
    </>
  );
}

function LicenseDetails({ license }: { license: License }) {
  return (
    <View style={styles.details}>
      {license.notices.map(({ packageNames, copyright }) => (
        <View key={copyright} accessible>
          <Text variant="captionBold">{packageNames.join(', ')}</Text>
          {copyright !== '' && (
            <Text variant="caption" color="textSecondary">
              {copyright}
            </Text>
          )}
        </View>
      ))}
      <Text variant="caption" color="textSecondary">
        {license.text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.sm },
  texts: { flex: 1 },
  details: { gap: SPACING.sm, paddingBottom: SPACING.gutter },
});
