/** Written by its test, from the code that scans and folds notes. A new one rebuilds the index. */
export const derivationVersion = 'aece2b2c923c';
