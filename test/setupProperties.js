require('fast-check').configureGlobal({ seed: 511 });
