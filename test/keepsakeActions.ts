import { screen } from '@testing-library/react-native';

import { listChildren } from '@/db/childRepository';
import { keepsakeDocsTable } from '@/db/schema';
import { listLostToothRecords } from '@/db/toothRecordRepository';
import type { KeepsakeDoc } from '@/domain/keepsakeDoc';
import type { LostToothRecord } from '@/domain/toothRecord';

import type { ChildSeed, ToothSeed } from '../dev/seedChildren';
import { enterText, openTab, pressButton } from './actions';
import { extractText, HTML_PREVIEW_TEST_ID } from './htmlPreview.fake';
import { renderApp } from './renderApp';
import { type DeviceOptions, MILA, readDatabase, type TestDevice } from './testDevice';

/** Returns Mila with her lower left central incisor lost on 15 June 2024. */
export function createChildWithTooth(toothSeed: ToothSeed = {}): ChildSeed {
  return { ...MILA, teeth: { lowerLeftCentralIncisor: { lostDate: '2024-06-15', ...toothSeed } } };
}

/** Their order in the mouth differs from the order of their dates. */
export const CHILD_WITH_THREE_TEETH: ChildSeed = {
  ...MILA,
  teeth: {
    upperRightCentralIncisor: { lostDate: '2024-05-20', photoCount: 1 },
    lowerLeftCentralIncisor: { lostDate: '2024-01-05', photoCount: 2 },
    lowerRightCentralIncisor: { lostDate: '2024-03-12' },
  },
};

/** Starts the app, by default with Plus and one lost tooth, and opens a section and its cover. */
export async function renderKeepsakes(
  section: 'Letters' | 'Certificates' | 'Book' | 'Cards',
  options: DeviceOptions = {},
): Promise<TestDevice> {
  const device = await renderApp({
    plan: 'lifetime',
    children: [createChildWithTooth()],
    initialUrl: '/keepsakes',
    ...options,
  });
  await openTab(section);
  if (section === 'Letters' || section === 'Certificates') await pressButton('Open');
  return device;
}

export async function saveLetterText(body: string): Promise<void> {
  await pressButton('Edit the text');
  await enterText('Your letter', body);
  await pressButton('Save letter');
}

/** Returns the frontmost preview of a document. */
export function getPreview() {
  return screen.getAllByTestId(HTML_PREVIEW_TEST_ID, { includeHiddenElements: true }).at(-1);
}

/** Returns the markup of each page of the document that was last rendered to a PDF. */
export function getRenderedPages({ printer }: TestDevice): string[] {
  return (
    printer
      .getRenderedDocuments()
      .at(-1)
      ?.html.match(/<section[^]*?<\/section>/g) ?? []
  );
}

export function getRenderedPageTexts(device: TestDevice): string[] {
  return getRenderedPages(device).map(extractText);
}

export function readKeepsakeDocs(device: TestDevice): Promise<KeepsakeDoc[]> {
  return readDatabase(device, async (session) => session.select().from(keepsakeDocsTable));
}

/** Returns the first child's first lost tooth. */
export function readFirstRecord(device: TestDevice): Promise<LostToothRecord> {
  return readDatabase(device, async (session) => {
    const [child] = await listChildren(session);
    const [record] = await listLostToothRecords(session, child?.id ?? '');
    if (!record) throw new Error('The first child has no lost tooth');
    return record;
  });
}
