<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Document · Vialdesk</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="pdfjs/legacy/web/pdf_viewer.css" />
    <link rel="stylesheet" href="viewer.css" />
    <script type="module" src="viewer.js"></script>
  </head>
  <body data-state="loading">
    <div id="scroller" role="document" aria-label="Pages" tabindex="0">
      <div class="pdfViewer"></div>
    </div>
    <div id="loading" class="notice" role="status">
      <span class="spinner"></span>
      <p>Opening the document…</p>
    </div>
    <div id="failed" class="notice" role="alert">
      <h1>The document did not open</h1>
      <p id="cause"></p>
      <button id="retry" type="button">Try again</button>
    </div>
    <div id="tools" role="toolbar" aria-label="Zoom">
      <span id="position"></span>
      <button id="smaller" type="button" aria-label="Zoom out">−</button>
      <button id="larger" type="button" aria-label="Zoom in">+</button>
    </div>
  </body>
</html>
