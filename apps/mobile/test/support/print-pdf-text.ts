import { readPdf } from '../../../server/test/support/pdf';

// Runs in a child process, because pdf.js cannot load under the React Native presets.
fetch(process.argv[2])
  .then(readPdf)
  .then(({ text }) => console.log(text));
