/** Appends the GS1 check digit to `digits`, as an EAN-13 or an SSCC has it. */
export function appendCheckDigit(digits) {
  const weightedSum = [...digits]
    .reverse()
    .reduce(
      (sum, digit, index) => sum + Number(digit) * (index % 2 === 0 ? 3 : 1),
      0,
    );
  return digits + ((10 - (weightedSum % 10)) % 10);
}
