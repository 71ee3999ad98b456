.print {
  display: none;
}
@page {
  margin: 14mm;
}
@media print {
  :root {
    --page: #fff;
    --text: #000;
    --muted: #333;
    --link: #000;
    font-size: 9.5pt;
  }
  header,
  form,
  .screen {
    display: none;
  }
  .print {
    display: block;
  }
  main,
  footer {
    max-width: none;
    padding: 0;
  }
  section,
  .banner {
    gap: 0.25rem;
    margin: 0 0 1rem;
    padding: 0;
    border: 0;
    background: none;
    color: inherit;
  }
  dl div {
    display: grid;
    grid-template-columns: 15rem 1fr;
    gap: 1rem;
    padding: 0.25rem 0;
  }
  dd a {
    padding: 0;
    text-decoration: none;
  }
}
