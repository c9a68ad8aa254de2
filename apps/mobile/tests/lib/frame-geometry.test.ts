import { coverRectangle, fitRectangle, normalizePoint } from '@/lib/frame-geometry';
import { NO_ZOOM, panZoom, scaleZoom, toContentPoint } from '@/lib/zoom';

const STAGE = { width: 400, height: 320 };
const SQUARE = { width: 100, height: 100 };

describe('tap coordinates', () => {
  const portraitFrame = fitRectangle(STAGE, 9 / 16);

  test('a portrait frame is centered between side bars', () => {
    expect(portraitFrame).toEqual({ x: 110, y: 0, width: 180, height: 320 });
  });

  test('a tap is relative to the frame', () => {
    expect(normalizePoint({ x: 155, y: 240 }, portraitFrame)).toEqual({ x: 0.25, y: 0.75 });
  });

  test('a tap on a side bar is no point', () => {
    expect(normalizePoint({ x: 109, y: 160 }, portraitFrame)).toBeNull();
  });

  test('a tap before the first layout is no point', () => {
    expect(normalizePoint({ x: 0, y: 0 }, fitRectangle({ width: 0, height: 0 }, 1))).toBeNull();
  });
});

describe('zoom', () => {
  const zoom = scaleZoom(NO_ZOOM, { factor: 2, x: 100, y: 80 }, STAGE);

  test('the focal point keeps its content', () => {
    expect(toContentPoint(zoom, { x: 100, y: 80 })).toEqual({ x: 100, y: 80 });
  });

  test('distances from the focal point shrink by the scale', () => {
    expect(toContentPoint(zoom, { x: 300, y: 80 })).toEqual({ x: 200, y: 80 });
  });

  test('panning stops at the content’s edges', () => {
    expect(panZoom(zoom, { x: 999, y: -999 }, STAGE)).toEqual({ scale: 2, x: 0, y: -320 });
  });
});

describe('crop preview', () => {
  test('it is centered when the subject fits', () => {
    expect(coverRectangle(SQUARE, 2, [{ x: 0.4, y: 0.5 }]).x).toBe(-50);
  });

  test('it shifts only as far as the subject and its margin need', () => {
    expect(coverRectangle(SQUARE, 2, [{ x: 0.1, y: 0.5 }]).x).toBe(-10);
  });
});
