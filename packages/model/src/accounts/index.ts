export * from './accountForms';
export * from './accountLinks';
export * from './accountRefusals';
export * from './checkForm';
export * from './providerProof';
export * from './user';
export * from './writeExport';
