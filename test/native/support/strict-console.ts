import { format } from 'node:util';
import { afterEach } from '@jest/globals';

// Answers from a real server arrive when they will, outside any act().
const UNAVOIDABLE = /not wrapped in act\(|not configured to support act\(/;

const complaints = [];

console.error = console.warn = (...parts) => {
  const complaint = format(...parts);
  if (!UNAVOIDABLE.test(complaint)) complaints.push(complaint);
};

afterEach(() => {
  if (complaints.length > 0) throw new Error([...new Set(complaints.splice(0))].join('\n\n'));
});
