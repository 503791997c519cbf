import { getCharacterSvg } from '@/artwork/characters';
import { FREE_ENTITLEMENT } from '@/domain/entitlement';
import { createWidgetJournal, createWidgetState, PHOTO } from '@test/factories/widgets';

import type { WidgetState } from '../../widgets';
import { AndroidWidget } from './AndroidWidget';
import type { WidgetEntry } from './loadWidgetEntry';

interface WidgetNode {
  type: string;
  props: Record<string, unknown>;
  children: WidgetNode[];
}

// The library's own conversion to the tree that it sends to Android. Its index does not export it.
const { buildWidgetTree } = jest.requireActual<{
  buildWidgetTree: (element: React.JSX.Element) => WidgetNode;
}>('react-native-android-widget/lib/commonjs/api/build-widget-tree');

const WIDE_SIZE = { width: 340, height: 160 };
const COMPACT_SIZE = { width: 160, height: 200 };

function toEntry({ toothCharacter, content }: WidgetState): WidgetEntry {
  const { thumbnail } = content;
  const dataUri = 'data:image/jpeg;base64,/9j/';
  return {
    toothCharacter,
    content,
    photo: thumbnail && { dataUri, aspectRatio: thumbnail.aspectRatio },
  };
}

function buildTree(state: WidgetState | null, size = WIDE_SIZE): WidgetNode {
  return buildWidgetTree(<AndroidWidget entry={state && toEntry(state)} {...size} />);
}

function listProps(node: WidgetNode, type: string): WidgetNode['props'][] {
  return node.type === type
    ? [node.props]
    : node.children.flatMap((child) => listProps(child, type));
}

function listTexts(tree: WidgetNode): unknown[] {
  return listProps(tree, 'TextWidget').map((props) => props.text);
}

describe.each([
  {
    name: 'normal',
    input: {},
    wideTexts: ['Mila', '16', 'teeth to go', 'Latest: June 4, 2024'],
    compactTexts: ['16', 'Mila', 'teeth to go'],
  },
  {
    name: 'nothing lost',
    input: { journal: createWidgetJournal(0, null) },
    wideTexts: ['Mila', '20', 'teeth to go', 'Waiting for the first tooth'],
    compactTexts: ['20', 'Mila', 'teeth to go'],
  },
  {
    name: 'all twenty out',
    input: { journal: createWidgetJournal(20, PHOTO) },
    wideTexts: ['Mila', 'All 20 are out!', 'Latest: June 20, 2024'],
    compactTexts: ['All 20 are out!'],
  },
  {
    name: 'no child',
    input: { journal: null },
    wideTexts: ['Tooth Fairy Journal', 'Add your child to start'],
    compactTexts: ['Add your child to start'],
  },
  {
    name: 'locked',
    input: { entitlement: FREE_ENTITLEMENT },
    wideTexts: [
      'Tooth Fairy Journal',
      'Unlock with Plus',
      'See the latest smile and the teeth to go.',
    ],
    compactTexts: ['Unlock with Plus'],
  },
])('in the "$name" state', ({ input, wideTexts, compactTexts }) => {
  it('shows every line when it is wide', () => {
    expect(listTexts(buildTree(createWidgetState(input), WIDE_SIZE))).toEqual(wideTexts);
  });

  it('shows the main lines when it is compact', () => {
    expect(listTexts(buildTree(createWidgetState(input), COMPACT_SIZE))).toEqual(compactTexts);
  });
});

it('leaves out the detail when it is one row high', () => {
  const tree = buildTree(createWidgetState(), { width: 340, height: 110 });

  expect(listTexts(tree)).toEqual(['Mila', '16', 'teeth to go']);
});

it('crops the photo to its frame without stretching it', () => {
  expect(listProps(buildTree(createWidgetState()), 'ImageWidget')).toMatchObject([
    { width: 140, height: 140, imageWidth: 280, imageHeight: 140, resizeMode: 'cover' },
  ]);
});

it('draws the chosen character when there is no photo', () => {
  const state = createWidgetState({
    journal: createWidgetJournal(4, null),
    toothCharacter: 'mouse',
  });

  expect(listProps(buildTree(state), 'SvgWidget')).toMatchObject([
    { svgString: getCharacterSvg('mouse') },
  ]);
});

it('is one labelled tap target that opens the content’s URL', () => {
  expect(buildTree(createWidgetState()).props).toMatchObject({
    accessibilityLabel: 'Mila: 16 teeth to go',
    clickAction: 'OPEN_URI',
    clickActionData: { uri: 'toothfairyjournal:///' },
  });
});

it('opens the app when no state has been published', () => {
  expect(buildTree(null).props.clickAction).toBe('OPEN_APP');
});
