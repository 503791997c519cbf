import { FREE_ENTITLEMENT } from '@/domain/entitlement';
import {
  createWidgetJournal,
  createWidgetState,
  EXPIRES_AT,
  EXPIRING_ENTITLEMENT,
  PHOTO,
  RENEWING_ENTITLEMENT,
} from '@test/factories/widgets';

describe('with Plus', () => {
  it('shows the name, the teeth to go, the latest date and the photo', () => {
    expect(createWidgetState().content).toEqual({
      title: 'Mila',
      count: '16',
      caption: 'teeth to go',
      detail: 'Latest: June 4, 2024',
      summary: '16 teeth to go',
      accessibilityLabel: 'Mila: 16 teeth to go',
      progress: 0.2,
      isLocked: false,
      thumbnail: { path: 'thumbnails/photos/photo.jpg', aspectRatio: 2 },
      url: 'toothfairyjournal:///',
    });
  });

  it('waits for the first tooth when nothing is lost', () => {
    const { content } = createWidgetState({ journal: createWidgetJournal(0, null) });

    expect(content).toMatchObject({
      count: '20',
      detail: 'Waiting for the first tooth',
      progress: 0,
    });
  });

  it('has no thumbnail when the last lost tooth has no photo', () => {
    const { content } = createWidgetState({ journal: createWidgetJournal(4, null) });

    expect(content).toMatchObject({ count: '16', thumbnail: null });
  });

  it('uses the singular for the last tooth', () => {
    const { content } = createWidgetState({ journal: createWidgetJournal(19, PHOTO) });

    expect(content).toMatchObject({ caption: 'tooth to go', summary: '1 tooth to go' });
  });

  it('replaces the count when all twenty are out', () => {
    const { content } = createWidgetState({ journal: createWidgetJournal(20, PHOTO) });

    expect(content).toMatchObject({ count: null, caption: 'All 20 are out!', progress: 1 });
  });

  it('carries expiresAt for a subscription that will not renew', () => {
    expect(createWidgetState({ entitlement: EXPIRING_ENTITLEMENT }).expiresAt).toBe(EXPIRES_AT);
  });

  it('carries no expiresAt for a subscription that renews', () => {
    expect(createWidgetState({ entitlement: RENEWING_ENTITLEMENT }).expiresAt).toBeNull();
  });
});

describe.each([
  ['on the free tier', { entitlement: FREE_ENTITLEMENT }],
  ['at expiresAt', { entitlement: EXPIRING_ENTITLEMENT, now: new Date(EXPIRES_AT) }],
])('%s', (_name, input) => {
  it('offers to unlock', () => {
    expect(createWidgetState(input).content).toMatchObject({
      caption: 'Unlock with Plus',
      summary: 'Unlock',
      isLocked: true,
      url: 'toothfairyjournal:///paywall?feature=widget',
    });
  });

  it('holds nothing from the journal', () => {
    expect(JSON.stringify(createWidgetState(input))).not.toMatch(/Mila|16|June|\.jpg/);
  });
});

it.each([FREE_ENTITLEMENT, EXPIRING_ENTITLEMENT])(
  'asks for a child when there is none and productType is $productType',
  (entitlement) => {
    expect(createWidgetState({ journal: null, entitlement })).toMatchObject({
      content: { count: null, caption: 'Add your child to start', url: 'toothfairyjournal:///' },
      expiresAt: null,
    });
  },
);
