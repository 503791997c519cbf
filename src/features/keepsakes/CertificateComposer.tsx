import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/Text';
import type { Certificate } from '@/domain/keepsake';
import { CERTIFICATE_TEMPLATE_IDS, type CertificateTemplateId } from '@/domain/keepsakeDoc';
import { TOOTH_COUNT } from '@/domain/toothPositions';

import { PrintPanel } from './printing/PrintPanel';
import { TemplateChips } from './TemplateChips';
import type { ToothSelection } from './toothSelection';
import { useKeepsakeOptions } from './useKeepsakeOptions';

export function CertificateComposer({ child, record, records }: ToothSelection) {
  const { t } = useTranslation();
  const [templateId, setTemplateId] = useState<CertificateTemplateId>(
    record.ordinal === TOOTH_COUNT ? 'allTwenty' : 'lostTooth',
  );
  const isForAllTeeth = templateId === 'allTwenty';
  const remainingCount = TOOTH_COUNT - records.length;
  const certificate: Certificate = {
    ...useKeepsakeOptions(),
    kind: 'certificate',
    templateId,
    child,
    record: isForAllTeeth ? (records.at(-1) ?? record) : record,
    firstRecord: records[0] ?? record,
  };

  return (
    <>
      <TemplateChips
        label={t('keepsakes.design')}
        ids={CERTIFICATE_TEMPLATE_IDS}
        getName={(id) => t(`keepsakes.certificate.templates.${id}.name`)}
        value={templateId}
        onChange={setTemplateId}
      />
      {isForAllTeeth && remainingCount > 0 && (
        <Text variant="caption" color="textSecondary" align="center">
          {t('keepsakes.certificate.allTwentyNote', { count: remainingCount })}
        </Text>
      )}
      <PrintPanel keepsake={certificate} />
    </>
  );
}
