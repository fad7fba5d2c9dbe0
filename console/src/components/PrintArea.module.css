.printArea {
  display: none;
}

@media print {
  body:has(> .printArea) {
    background: none;
  }

  body:has(> .printArea) > :not(.printArea) {
    display: none;
  }

  .printArea {
    display: block;
    print-color-adjust: exact;
  }
}
