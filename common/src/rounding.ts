export const roundToDecimals = (
  value: number,
  decimalCount: number,
): number => {
  const scale = 10 ** decimalCount;
  // Adding 0 converts -0 to 0.
  return Math.round(value * scale) / scale + 0;
};
