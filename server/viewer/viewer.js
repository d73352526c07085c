// Shows the PDF whose signed link follows the `#`. Android's WebView has no viewer of its own.

const GUTTER = 8;
const WIDEST_FIT = 900;
const MAX_ZOOM = 5;
const STEP = 1.5;
const DOUBLE_TAP_ZOOM = 2.5;

/** Beyond this, pdf.js draws only the visible part of a page at full sharpness. */
const MAX_CANVAS_PIXELS = 4_000_000;

const part = (id) => document.getElementById(id);
const library = (path) => new URL(`pdfjs/${path}`, import.meta.url).href;
const scroller = part('scroller');

class Refused extends Error {}

async function download() {
  // Only the link's path is used, so this page can show nothing but this server's own files.
  const { pathname, search } = new URL(location.hash.slice(1), location.href);
  if (!pathname.startsWith('/files/')) throw new Refused('This link is not valid.');
  const response = await fetch(pathname + search);
  if (!response.ok) throw new Refused((await response.json()).error.message);
  return response.arrayBuffer();
}

function addZoom(viewer, TouchManager) {
  let zoom = 1;

  function zoomTo(wanted, origin, drawingDelay) {
    const page = viewer.getPageView(0);
    const room = Math.min(scroller.clientWidth - 2 * GUTTER, WIDEST_FIT);
    if (room <= 0) return;
    zoom = Math.min(Math.max(wanted, 1), MAX_ZOOM);
    // pdf.js rounds a scale to hundredths, and rounding up would overflow the screen.
    const scale = Math.floor((100 * zoom * room * page.scale) / page.width) / 100;
    viewer.updateScale({ scaleFactor: scale / viewer.currentScale, origin, drawingDelay });
    part('smaller').disabled = zoom === 1;
    part('larger').disabled = zoom === MAX_ZOOM;
  }

  part('smaller').onclick = () => zoomTo(zoom / STEP);
  part('larger').onclick = () => zoomTo(zoom * STEP);
  scroller.ondblclick = ({ x, y }) => zoomTo(zoom === 1 ? DOUBLE_TAP_ZOOM : 1, [x, y]);

  // A pinch is reported in screen coordinates, and this page does not start at the screen's corner.
  let corner = [0, 0];
  scroller.onpointerdown = ({ screenX, screenY, x, y }) =>
    void (corner = [screenX - x, screenY - y]);
  new TouchManager({
    container: scroller,
    signal: new AbortController().signal,
    onPinching: ([x, y], before, now) =>
      zoomTo((zoom * now) / before, [x - corner[0], y - corner[1]], 300),
  });

  viewer.currentScale = 1;
  zoomTo(1);
  scroller.scrollTo(0, 0);
  addEventListener('resize', () => zoomTo(zoom));
}

async function show() {
  const [data, pdfjs] = await Promise.all([
    download(),
    import(library('legacy/build/pdf.min.mjs')),
  ]);
  const { EventBus, PDFViewer } = await import(library('legacy/web/pdf_viewer.mjs'));
  pdfjs.GlobalWorkerOptions.workerSrc = library('legacy/build/pdf.worker.min.mjs');

  // PDFViewer draws pages as they scroll into view and keeps only the last ten.
  const eventBus = new EventBus();
  const viewer = new PDFViewer({
    container: scroller,
    eventBus,
    removePageBorders: true,
    maxCanvasPixels: MAX_CANVAS_PIXELS,
    annotationMode: pdfjs.AnnotationMode.ENABLE,
    enableAutoLinking: false,
  });
  const showPosition = () => {
    part('position').textContent = `${viewer.currentPageNumber} of ${viewer.pagesCount}`;
  };
  eventBus.on('pagechanging', showPosition);
  eventBus.on('pagesinit', () => {
    addZoom(viewer, pdfjs.TouchManager);
    showPosition();
    document.body.dataset.state = 'ready';
  });

  const task = pdfjs.getDocument({
    data,
    isEvalSupported: false,
    cMapUrl: library('cmaps/'),
    iccUrl: library('iccs/'),
    standardFontDataUrl: library('standard_fonts/'),
    wasmUrl: library('wasm/'),
  });
  viewer.setDocument(await task.promise);
}

part('retry').onclick = () => location.reload();
addEventListener('hashchange', () => location.reload());

show().catch((error) => {
  part('cause').textContent =
    error instanceof Refused ? error.message : 'Check the connection and try again.';
  document.body.dataset.state = 'failed';
});
