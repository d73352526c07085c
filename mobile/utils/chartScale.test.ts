import { expect, test } from 'vitest';
import { axisMarks, shortRupees } from './chartScale';

test.each([
  [[], ['₹0', '₹50', '₹100']],
  [
    [1200, 5400],
    ['₹0', '₹2K', '₹4K', '₹6K'],
  ],
  [[112_480], ['₹0', '₹50K', '₹1L', '₹1.5L']],
  [
    [-1200, 2500],
    ['−₹2K', '−₹1K', '₹0', '₹1K', '₹2K', '₹3K'],
  ],
  [[-900], ['−₹1K', '−₹500', '₹0']],
  [[19_000_000], ['₹0', '₹50L', '₹1Cr', '₹1.5Cr', '₹2Cr']],
])('the axis for %j reads %j', (values, labels) => {
  expect(axisMarks(values).map(shortRupees)).toEqual(labels);
});
