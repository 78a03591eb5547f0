/** Lineup's mark, in a 100 × 100 box: a rising sun over two lines of swell. */
export const mark = {
  sun: "M25 45a25 25 0 0 1 50 0c-2-.7-4.3-1-7-1-9 0-9 6-18 6s-9-6-18-6c-2.7 0-5 .3-7 1z",
  swell: "M14 64c9 0 9-6 18-6s9 6 18 6 9-6 18-6 9 6 18 6M32 74c9 0 9 6 18 6s9-6 18-6",
  swellWidth: 6.5,
};
