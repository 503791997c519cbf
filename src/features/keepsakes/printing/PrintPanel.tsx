import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import type { Keepsake } from '@/domain/keepsake';
import { PAGE_SIZES } from '@/domain/paper';

import { PreviewArea } from '../PreviewArea';
import { OutputControls } from './OutputControls';
import { PageThumbnail } from './PageThumbnail';
import { PaperSizeButton } from './PaperSizeButton';
import { PreviewModal } from './PreviewModal';
import { useKeepsakeJob } from './useKeepsakeJob';

interface PrintPanelProps {
  keepsake: Keepsake;
  /** Shown on the lower edge of the page. */
  badgeLabel?: string;
  /** An `IconButton` that goes first in the toolbar. */
  editButton?: ReactNode;
}

/** The first page of `keepsake`, with the controls to preview, print and save it. */
export function PrintPanel({ keepsake, badgeLabel, editButton }: PrintPanelProps) {
  const { t } = useTranslation();
  const job = useKeepsakeJob(keepsake);
  const openPreview = () => job.startJob('preview');
  // On a small screen the progress bar can be out of view, and a book takes several seconds.
  const isComposingBook = keepsake.kind === 'book' && job.state.status === 'composing';
  const toolbar = (
    <>
      {editButton}
      <IconButton icon="expand-outline" label={t('keepsakes.preview.open')} onPress={openPreview} />
      <PaperSizeButton value={keepsake.paperSize} />
    </>
  );

  return (
    <>
      <PreviewArea contentSize={PAGE_SIZES[keepsake.paperSize]} toolbar={toolbar}>
        {(size) => (
          <PageThumbnail
            keepsake={keepsake}
            size={size}
            badgeLabel={isComposingBook ? t('keepsakes.output.composing') : badgeLabel}
            onPress={openPreview}
          />
        )}
      </PreviewArea>
      <OutputControls kind={keepsake.kind} job={job} />
      {job.state.status === 'previewing' && (
        <PreviewModal html={job.state.html} onClose={job.cancelJob} />
      )}
    </>
  );
}
