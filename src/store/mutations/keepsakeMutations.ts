import { randomUUID } from 'expo-crypto';

import { upsertKeepsakeDoc, upsertLetterGift } from '@/db/keepsakeRepository';
import { getTooth } from '@/db/toothRepository';
import { createPdfFile } from '@/documents/createPdfFile';
import { createFileName } from '@/documents/outputFile';
import { AppError } from '@/domain/errors';
import { type Keepsake, type Letter, validateLetterBody } from '@/domain/keepsake';
import type { SavedLetter } from '@/domain/keepsakeDoc';
import { canCreateKeepsake } from '@/domain/tierLimits';
import { isToothLost } from '@/domain/tooth';

import { selectLocalization, selectToday } from '../selectors';
import type { StoreContext } from '../storeContext';
import { getCurrentTier } from '../tierGuards';

export type OutputAction = 'print' | 'savePdf';

export interface OutputKeepsakeInput {
  keepsake: Keepsake;
  /** The result of `composeKeepsake` for `keepsake`. */
  html: string;
  action: OutputAction;
  signal: AbortSignal;
}

function assertCanCreateKeepsake(context: StoreContext): void {
  if (!canCreateKeepsake(getCurrentTier(context))) throw new AppError({ code: 'plusRequired' });
}

function toSavedLetter({ body, language, toothCharacter }: Letter): SavedLetter {
  const violation = validateLetterBody(body);
  if (violation) throw new RangeError(`Invalid letter body: ${violation}`);
  return { body, language, toothCharacter };
}

/** Stores the `KeepsakeDoc`. A letter also becomes the tooth's letter gift. */
function recordKeepsake({ database, services }: StoreContext, keepsake: Keepsake): Promise<void> {
  const toothId = keepsake.kind === 'book' ? null : keepsake.record.tooth.id;
  return database.write(async (session) => {
    if (toothId && !isToothLost(await getTooth(session, toothId))) {
      throw new AppError({ code: 'invalidToothState' });
    }
    const letter = keepsake.kind === 'letter' ? toSavedLetter(keepsake) : null;
    const docId = await upsertKeepsakeDoc(session, {
      id: randomUUID(),
      childId: keepsake.child.id,
      toothId,
      kind: keepsake.kind,
      templateId: keepsake.templateId,
      createdAt: services.clock.getNow().toISOString(),
      // A stored PDF would keep a copy of a photo after its deletion.
      pdfUri: null,
      letter,
    });
    if (toothId && letter) {
      await upsertLetterGift(session, { id: randomUUID(), toothId, letterDocId: docId });
    }
  });
}

export async function saveLetter(context: StoreContext, letter: Letter): Promise<void> {
  assertCanCreateKeepsake(context);
  await recordKeepsake(context, letter);
}

/** Renders a PDF and opens the print dialog or the share sheet. A cancelled job records nothing. */
export async function outputKeepsake(
  context: StoreContext,
  { keepsake, html, action, signal }: OutputKeepsakeInput,
): Promise<void> {
  assertCanCreateKeepsake(context);
  const { services, getState } = context;
  const { child, kind, paperSize } = keepsake;
  const { t } = selectLocalization(getState());
  const date = kind === 'book' ? selectToday(getState()) : keepsake.record.tooth.lostDate;
  const fileName = createFileName([child.name, t(`keepsakes.fileNames.${kind}`), date], 'pdf');

  const pdfUri = await createPdfFile(services, { html, paperSize, fileName });
  if (signal.aborted) return;
  if (action === 'savePdf') await services.sharing.shareFile(pdfUri, 'application/pdf');
  else if ((await services.printer.printPdf(pdfUri)) === 'cancelled') return;
  await recordKeepsake(context, keepsake);
}
