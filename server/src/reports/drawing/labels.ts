import { drawBarcode } from '../../documents/barcodes';
import { colours, makePdf, MM, type Pdf } from '../../documents/pdf';
import { measureText, writeText, type TextStyle } from '../../documents/text';

export interface TubeLabel {
  barcode: string;
  patientName: string;
  ageAndSex: string;
  day: string;
  specimen: string;
  tests: string;
}

interface LabelSheet {
  labName: string;
  at: Date;
  labels: TubeLabel[];
}

const SIZE: [number, number] = [50 * MM, 25 * MM];
const EDGE = 2 * MM;
const WIDTH = SIZE[0] - 2 * EDGE;
const SMALLEST = 5.5;

/** A text at each end. The right one is short. The left one shrinks, and only then wraps. */
function writeEnds(
  pdf: Pdf,
  left: string,
  right: string,
  y: number,
  face: Partial<TextStyle>,
): void {
  // A thermal printer has only black.
  const line = { ...face, width: WIDTH / 2, maxLines: 1, colour: colours.black };
  const taken = right ? measureText(pdf, right, line).width + 4 : 0;
  writeText(pdf, right, EDGE + WIDTH / 2, y, { ...line, align: 'right' });
  const room = { ...line, width: WIDTH - taken, minSize: SMALLEST };
  const smallest = { ...room, size: SMALLEST, maxLines: face.maxLines ?? 1 };
  const isTooLong = measureText(pdf, left, { ...smallest, width: Infinity }).width > room.width;
  if (isTooLong) writeText(pdf, left, EDGE, y - 1, smallest);
  else writeText(pdf, left, EDGE, y, room);
}

function drawLabel(pdf: Pdf, label: TubeLabel): void {
  writeEnds(pdf, label.patientName, label.ageAndSex, 3.5, { size: 8, bold: true, maxLines: 2 });
  drawBarcode(pdf, label.barcode, { x: 2.5 * MM, y: 6.4 * MM, width: 45 * MM, height: 7.8 * MM });
  writeEnds(pdf, label.barcode, label.day, 40.5, { size: 7, bold: true });
  writeEnds(pdf, label.specimen, '', 50, { size: 6 });
  writeEnds(pdf, label.tests, '', 57.8, { size: 6 });
}

/** One 50 × 25 mm page for each tube. */
export function drawLabels({ labName, at, labels }: LabelSheet): Promise<Uint8Array> {
  return makePdf({ title: 'Tube labels', author: labName, size: SIZE, at }, (pdf) => {
    labels.forEach((label, index) => drawLabel(index === 0 ? pdf : pdf.addPage(), label));
  });
}
