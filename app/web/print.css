/* The table that src/device/printing.web.ts makes. It is dark ink on white, whatever the theme. */
@media screen {
  .printout {
    display: none;
  }
}

@page printout {
  size: landscape;
  margin: 12mm;
}

@media print {
  html:has(.printout),
  body:has(.printout) {
    page: printout;
    height: auto;
    overflow: visible;
    background: #fff;
    color-scheme: light !important;
  }

  body:has(.printout) > :not(.printout) {
    display: none !important;
  }

  .printout {
    width: 100%;
    border-collapse: collapse;
    color: #000;
    font: 7.5pt system-ui;
    font-variant-numeric: tabular-nums;
    print-color-adjust: exact;
  }

  .printout h1 {
    margin: 0 0 2pt;
    font-size: 14pt;
  }

  .printout p {
    margin: 0 0 2pt;
  }

  .printout tr {
    break-inside: avoid;
  }

  .printout th,
  .printout tbody td {
    padding: 2.5pt 4pt;
    border-bottom: 0.5pt solid #bbb;
    text-align: right;
  }

  .printout thead th {
    vertical-align: bottom;
    white-space: pre-line;
  }

  .printout tbody td {
    white-space: nowrap;
  }

  .printout tbody td:nth-child(2) {
    white-space: normal;
  }

  .printout th:first-child {
    width: 16%;
    text-align: left;
    overflow-wrap: anywhere;
  }

  .printout th:not([colspan="1"]) {
    text-align: center;
  }

  .printout tbody th {
    font-weight: 400;
  }

  .printout tbody tr:first-child > * {
    border-block: 1pt solid #000;
    font-weight: 700;
  }

  .printout .startsSet {
    border-left: 0.5pt solid #000;
  }

  .printout .dark {
    background: #ccc;
    font-weight: 700;
  }

  .printout .light {
    background: #eee;
    font-weight: 700;
  }
}
