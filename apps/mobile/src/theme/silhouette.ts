/** Geometry of the brand mark, shared by the app's drawings and the icon generator. */
export const silhouette = {
  viewBoxSize: 100,
  figurePath:
    'M50 4C65 4 76 15.5 76 32C76 43.5 71.5 53 64 58.5C63 63.5 65 67 70 68.5' +
    'C83.5 72.5 92 79 92 91Q92 96 87 96H13Q8 96 8 91C8 79 16.5 72.5 30 68.5' +
    'C35 67 37 63.5 36 58.5C28.5 53 24 43.5 24 32C24 15.5 35 4 50 4Z',
  questionPath:
    'M41 26.5C41 21 45 17.5 50.2 17.5C55.5 17.5 59.3 21 59.3 25.6C59.3 32.2 50 32 50 38.5M50 48.5v.1',
  questionStrokeWidth: 6.2,
} as const;
