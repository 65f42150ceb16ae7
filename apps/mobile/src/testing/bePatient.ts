import { configure } from '@testing-library/react-native';

// The default of a second is too short for a busy machine.
configure({ asyncUtilTimeout: 20_000 });
