/** Each runs from a stage light to a shadow on which white text is legible. */
export const backdrops = [
  ['#FFAB40', '#E8480C', '#5A0F0A'],
  ['#FF8A3C', '#C81E4A', '#3D0A24'],
  ['#FFD180', '#D96A00', '#451A03'],
  ['#FFC163', '#FF6D00', '#612000'],
  ['#FF9E57', '#C21807', '#330606'],
  ['#FFC163', '#D9383A', '#47102B'],
] as const;
