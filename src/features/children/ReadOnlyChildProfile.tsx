import { Avatar } from '@/components/Avatar';
import { ReadOnlyNotice } from '@/components/plus/ReadOnlyNotice';
import { ListRow, ListSection } from '@/components/ui/List';
import { ModalScreen } from '@/components/ui/ModalScreen';
import type { Child } from '@/domain/child';
import { useLocalization } from '@/i18n/LocalizationProvider';

import { DeleteChildButton } from './DeleteChildButton';

export function ReadOnlyChildProfile({ child }: { child: Child }) {
  const { t, formatter } = useLocalization();
  return (
    <ModalScreen title={child.name} leading={<Avatar child={child} />}>
      <ReadOnlyNotice child={child} />
      <ListSection>
        <ListRow
          icon="calendar-outline"
          label={t('childForm.birthday')}
          value={formatter.formatDate(child.birthDate)}
        />
      </ListSection>
      <DeleteChildButton child={child} />
    </ModalScreen>
  );
}
