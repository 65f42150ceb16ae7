export * from './bookletPage';
export * from './Handout';
export * from './handoutPage';
export * from './handoutText';
