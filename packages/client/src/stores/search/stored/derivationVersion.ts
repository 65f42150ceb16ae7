/** Written by its test, from the code that scans and folds notes. A new one rebuilds the index. */
export const derivationVersion = '841ef5fff04e';
