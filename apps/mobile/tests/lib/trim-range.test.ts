import {
  adjustRange,
  centerViewport,
  createInitialRange,
  followRange,
  getDuration,
} from '@/lib/trim-range';

const PARTS = ['start', 'end', 'selection'] as const;

test.each([5, 5.28, 24.99, 30, 600.017])(
  'every drag on a %f s source keeps a valid range',
  (sourceSeconds) => {
    let range = createInitialRange(sourceSeconds);
    for (let index = 0; index < 300; index++) {
      // A fixed sequence that covers -40 to 40 s.
      const deltaSeconds = 40 * Math.sin(index * 12.9898);
      range = adjustRange(range, { part: PARTS[index % 3], deltaSeconds }, sourceSeconds);
      expect(getDuration(range)).toBeGreaterThanOrEqual(5);
      expect(getDuration(range)).toBeLessThanOrEqual(25);
      expect(range.start).toBeGreaterThanOrEqual(0);
      expect(range.end).toBeLessThanOrEqual(sourceSeconds);
    }
  },
);

test('a source that fits is selected whole', () => {
  expect(createInitialRange(12.3)).toEqual({ start: 0, end: 12.3 });
});

test('a selection moved past the end keeps its length', () => {
  const range = adjustRange({ start: 0, end: 10 }, { part: 'selection', deltaSeconds: 99 }, 30);
  expect(range).toEqual({ start: 20, end: 30 });
});

test('the viewport stays inside the source', () => {
  expect(centerViewport({ start: 590, end: 600 }, 600)).toEqual({ start: 555, end: 600 });
});

test('the viewport stays still while the selection is well inside it', () => {
  const viewport = { start: 100, end: 145 };
  expect(followRange(viewport, { start: 105, end: 115 }, 600)).toBe(viewport);
});

test('the viewport follows a selection that reaches its edge', () => {
  expect(followRange({ start: 100, end: 145 }, { start: 135, end: 145 }, 600)).toEqual({
    start: 117.5,
    end: 162.5,
  });
});
